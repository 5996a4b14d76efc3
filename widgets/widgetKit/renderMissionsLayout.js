/* eslint react/jsx-no-undef: ["error", { "allowGlobals": true }], no-redeclare: "off" */
/* global Button, Capsule, HStack, Image, ProgressView, Spacer, Text, VStack, ZStack */
/* global accessibilityLabel, accessibilityValue, background, buttonStyle, containerBackground,
   contentShape, font, foregroundStyle, frame, lineLimit, minimumScaleFactor, padding, shapes, tint,
   widgetURL */

/**
 * The iOS widget. Babel compiles this function to a string that the widget extension evaluates,
 * with the exports of @expo/ui/swift-ui as globals. It can refer to nothing else outside its body.
 * The object that an `onPress` returns is merged into the props of the displayed entry.
 */
export function renderMissionsLayout(props, environment) {
  "widget";

  // Props are empty until the app has published a timeline.
  if (!props.theme) {
    return (
      <VStack modifiers={[containerBackground("clear", "widget")]}>
        <Text modifiers={[font({ textStyle: "headline", design: "serif" })]}>Cairnlight</Text>
        <Text modifiers={[font({ textStyle: "caption" })]}>Tap to begin.</Text>
      </VStack>
    );
  }

  const theme = props.theme;
  const { fontSizes, spacing } = theme;
  const colors = environment.colorScheme === "dark" ? theme.dark : theme.light;
  // On a tinted home screen iOS paints every opaque colour white, which would hide a card's text.
  const isFullColor = (environment.widgetRenderingMode ?? "fullColor") === "fullColor";
  const isSmall = environment.widgetFamily === "systemSmall";
  const isLarge = environment.widgetFamily === "systemLarge";
  const fillFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" });

  const missions = props.missions.map((mission) => {
    const lastEvent = props.events
      .filter((event) => event.missionId === mission.id && event.date === props.date)
      .pop();
    return { id: mission.id, text: mission.spokenText, isTicked: (lastEvent ?? mission).isTicked };
  });
  const tickedCount = missions.filter((mission) => mission.isTicked).length;

  // Small and medium widgets give their first cell to the header.
  const columnCount = isSmall || (isLarge && missions.length <= 5) ? 1 : 2;
  const largeRowCount = missions.length > 4 * columnCount ? 5 : 4;
  const rowCount = isLarge ? largeRowCount : 3;
  const pageSize = columnCount * rowCount - (isLarge ? 0 : 1);
  const pageCount = Math.ceil(missions.length / pageSize);
  const firstUntickedIndex = missions.findIndex((mission) => !mission.isTicked);
  const pageKey = `${environment.widgetFamily}PageIndex`;
  const pageIndex = props[pageKey] ?? Math.floor(Math.max(0, firstUntickedIndex) / pageSize);

  function toggleMission(mission) {
    const now = new Date();
    const localTime = new Date(now.getTime() - now.getTimezoneOffset() * 60000);
    const madeOn = localTime.toISOString().slice(0, 10);
    if (mission.isTicked && props.date < madeOn) return {};
    const event = {
      id: `${now.getTime()}-${Math.random().toString(36).slice(2)}`,
      missionId: mission.id,
      date: props.date,
      madeOn,
      at: now.toISOString(),
      isTicked: !mission.isTicked,
      source: "widget",
    };
    // Pinning the page keeps a second tap from landing on another mission.
    return { events: props.events.concat(event), [pageKey]: pageIndex };
  }

  function renderText(text, { size, color = colors.textMuted, isSerif = false, lineCount = 1 }) {
    const style = isSerif ? { weight: "semibold", design: "serif" } : { weight: "medium" };
    const modifiers = [
      font(Object.assign({ size }, style)),
      foregroundStyle(color),
      lineLimit(lineCount),
      minimumScaleFactor(0.85),
    ];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderCairn(scale) {
    return (
      <VStack spacing={scale}>
        {theme.cairn.map((part) => (
          <Capsule
            key={part.width}
            modifiers={[
              frame({ width: part.width * scale, height: part.height * scale }),
              foregroundStyle(part.color),
            ]}
          />
        ))}
      </VStack>
    );
  }

  function renderPager() {
    const size = frame({ width: theme.touchTarget, height: theme.touchTarget });
    return (
      <Button
        target="nextPage"
        onPress={() => ({ [pageKey]: (pageIndex + 1) % pageCount })}
        modifiers={[buttonStyle("plain"), accessibilityLabel("More missions")]}
      >
        <Image
          systemName="chevron.down"
          size={fontSizes.body}
          color={colors.textMuted}
          modifiers={[size, contentShape(shapes.rectangle())]}
        />
      </Button>
    );
  }

  function renderHeader() {
    const size = isLarge ? fontSizes.label : fontSizes.caption;
    const titleSize = isLarge ? fontSizes.banner : fontSizes.title;
    const suffixSize = isLarge ? fontSizes.title : size;
    const textModifiers = [
      padding({ leading: spacing.sm }),
      frame({ maxWidth: Infinity, alignment: "leading" }),
    ];
    return (
      <ZStack key="header" alignment="trailing">
        <VStack alignment="leading" spacing={0} modifiers={textModifiers}>
          {renderText(`${props.dateLabel} · ${tickedCount} of ${missions.length}`, { size })}
          <HStack alignment="firstTextBaseline" spacing={spacing.xs}>
            {renderText(props.title, { size: titleSize, color: colors.text, isSerif: true })}
            {renderText(props.titleSuffix, { size: suffixSize, isSerif: true })}
          </HStack>
          {props.note ? renderText(props.note, { size, color: colors.amberText }) : null}
        </VStack>
        <HStack spacing={0} modifiers={[padding({ trailing: isLarge ? spacing.sm : 0 })]}>
          {pageCount > 1 ? renderPager() : null}
          {isLarge ? renderCairn(1.4) : null}
        </HStack>
      </ZStack>
    );
  }

  function renderMission(mission) {
    const isWide = isLarge && columnCount === 1;
    const cardColor = mission.isTicked ? colors.sageSoft : colors.card;
    const cardModifiers = [
      padding({ horizontal: isWide ? spacing.md : spacing.sm }),
      fillFrame,
      background(
        isFullColor ? cardColor : `${colors.text}26`,
        shapes.roundedRectangle({ cornerRadius: theme.cellRadius }),
      ),
    ];
    return (
      <Button
        key={mission.id}
        target={`${props.date}/${mission.id}`}
        onPress={() => toggleMission(mission)}
        modifiers={[
          buttonStyle("plain"),
          accessibilityLabel(mission.text),
          accessibilityValue(mission.isTicked ? "Done" : "To do"),
        ]}
      >
        <HStack spacing={0} modifiers={cardModifiers}>
          {renderText(mission.text, {
            size: isWide ? fontSizes.body : fontSizes.label,
            color: mission.isTicked ? colors.textMuted : colors.text,
            lineCount: 2,
          })}
          <Spacer minLength={spacing.xs} />
          <Image
            systemName={mission.isTicked ? "checkmark.circle.fill" : "circle"}
            size={theme.checkSize}
            color={mission.isTicked ? colors.sage : colors.outline}
          />
        </HStack>
      </Button>
    );
  }

  function renderGrid() {
    const pageMissions = missions.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
    const cells = (isLarge ? [] : [renderHeader()]).concat(pageMissions.map(renderMission));
    while (cells.length < rowCount * columnCount) {
      cells.push(<Spacer key={cells.length} modifiers={[fillFrame]} />);
    }
    const progressModifiers = [tint(colors.sage), padding({ all: spacing.sm, top: spacing.xs })];
    return (
      <VStack
        spacing={spacing.xs}
        modifiers={[padding({ all: isLarge ? spacing.md : spacing.sm })]}
      >
        {isLarge ? renderHeader() : null}
        {isLarge ? <ProgressView value={props.progress} modifiers={progressModifiers} /> : null}
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <HStack key={rowIndex} spacing={spacing.xs}>
            {cells.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)}
          </HStack>
        ))}
      </VStack>
    );
  }

  function renderMessage() {
    const size = isLarge ? fontSizes.banner : fontSizes.title;
    return (
      <VStack
        alignment="leading"
        spacing={spacing.xs}
        modifiers={[padding({ all: isLarge ? spacing.xxl : spacing.lg }), fillFrame]}
      >
        {renderCairn(isLarge ? 4 : 1)}
        <Spacer minLength={0} />
        {renderText(props.title, { size, color: colors.text, isSerif: true, lineCount: 2 })}
        {renderText(props.message, {
          size: isSmall ? fontSizes.label : fontSizes.body,
          lineCount: 2,
        })}
      </VStack>
    );
  }

  // containerBackground has no effect before iOS 17, which also reports no content margins.
  const pageBackground = environment.widgetContentMargins
    ? containerBackground(colors.page, "widget")
    : background(colors.page);
  return (
    <VStack modifiers={[fillFrame, pageBackground, widgetURL(props.url)]}>
      {props.message ? renderMessage() : renderGrid()}
    </VStack>
  );
}
