/** Postcards and photo prints are paper, so their colours are the same in both themes. */
export const printColors = {
  paper: "#FBF1DC",
  photoPaper: "#FFFDF7",
  edge: "#E3D6BC",
  ink: "#33284A",
  inkMuted: "#65577D",
  amber: "#D9972B",
  leaf: "#4F9463",
  shadow: "0 12px 28px rgba(58, 42, 16, 0.22), 0 1px 2px rgba(0, 0, 0, 0.2)",
};
