export const fontFamilies = {
  heading: "Fraunces-SemiBold",
  italic: "Fraunces-Italic",
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
};

export const textStyles = {
  hero: { fontFamily: fontFamilies.heading, fontSize: 46, lineHeight: 56 },
  display: { fontFamily: fontFamilies.heading, fontSize: 36, lineHeight: 44 },
  title: { fontFamily: fontFamilies.heading, fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 26 },
  quote: { fontFamily: fontFamilies.italic, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 22 },
  action: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
};
