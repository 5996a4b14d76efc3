import { memo } from "react";
import { View } from "react-native";
import { getSceneName } from "../../scenes/catalog";
import { getPresetSkyState } from "../../scenes/light/skyState";
import { printColors } from "../../src/design/printColors";
import { SceneStill } from "../scene";
import { getPostcardDesign } from "./postcardCopy";
import {
  CARD_HEIGHT,
  CARD_MARGIN,
  CARD_WIDTH,
  PAINTING_HEIGHT,
  PAINTING_WIDTH,
} from "./postcardGeometry";
import PostcardPhotos from "./PostcardPhotos";
import PrintText from "./PrintText";
import Stamp from "./Stamp";
import StepRuler from "./StepRuler";

// The band at the top of the painting that the lettering or the photos cover.
const GREETING_HEIGHT = 86;
const PHOTOS_HEIGHT = 232;

/**
 * Draws the result of `buildPostcard` at `width`. The optional `onPartLoad` and `onPartError`
 * receive "scene", "stamp", "thenItem" or "nowItem".
 */
function Postcard({ postcard, sceneId, width, onPartLoad, onPartError }) {
  const scale = width / CARD_WIDTH;
  const styles = buildStyles(scale);
  const { greeting, headline, title, line, lighting } = getPostcardDesign(postcard, sceneId);
  const description = [headline, title, line].filter(Boolean).join(". ");
  const hasPhotos = postcard.template === "thenNow";
  const skyTextStyle = { color: getPresetSkyState(lighting).palette.textColor };
  const partProps = { scale, onPartLoad, onPartError };

  return (
    <View accessible role="img" aria-label={`Postcard: ${description}`} style={styles.card}>
      <View style={styles.painting}>
        <SceneStill
          sceneId={sceneId}
          trail={postcard.trail}
          lighting={lighting}
          width={PAINTING_WIDTH * scale}
          height={PAINTING_HEIGHT * scale}
          topInset={(hasPhotos ? PHOTOS_HEIGHT : GREETING_HEIGHT) * scale}
          onReady={() => onPartLoad?.("scene")}
        />
        {hasPhotos ? (
          <PostcardPhotos comparison={postcard.comparison} {...partProps} />
        ) : (
          <View style={styles.greeting}>
            <PrintText font="semibold" size={9 * scale} style={skyTextStyle} tracking={0.4}>
              {greeting.toUpperCase()}
            </PrintText>
            <PrintText font="heading" size={46 * scale} style={skyTextStyle}>
              {headline}
            </PrintText>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <View>
          <PrintText font="heading" size={23 * scale}>
            {title}
          </PrintText>
          <PrintText font="italic" size={12.5 * scale}>
            {line}
          </PrintText>
        </View>
        <StepRuler steps={postcard.trail.steps} scale={scale} />
        <View style={styles.imprint}>
          <PrintText font="semibold" size={7.5 * scale} tracking={0.25}>
            CAIRNLIGHT
          </PrintText>
          <PrintText font="medium" size={7.5 * scale} tone="inkMuted" tracking={0.12}>
            {getSceneName(sceneId).toUpperCase()}
          </PrintText>
        </View>
      </View>
      <View style={styles.stamp}>
        <Stamp date={postcard.date} {...partProps} />
      </View>
    </View>
  );
}

export default memo(Postcard);

function buildStyles(scale) {
  return {
    card: {
      backgroundColor: printColors.paper,
      height: CARD_HEIGHT * scale,
      padding: CARD_MARGIN * scale,
      width: CARD_WIDTH * scale,
    },
    painting: { backgroundColor: printColors.inkMuted, height: PAINTING_HEIGHT * scale },
    greeting: {
      alignItems: "center",
      paddingTop: 16 * scale,
      position: "absolute",
      width: "100%",
    },
    caption: {
      flex: 1,
      justifyContent: "space-between",
      paddingHorizontal: 4 * scale,
      paddingTop: 10 * scale,
    },
    imprint: { flexDirection: "row", justifyContent: "space-between" },
    stamp: { position: "absolute", right: 14 * scale, top: (PAINTING_HEIGHT - 14) * scale },
  };
}
