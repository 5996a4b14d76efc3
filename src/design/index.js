export { darkColors, lightColors } from "./colors";
export { layout, radii, spacing } from "./dimensions";
export { motion } from "./motion";
export { fontFamilies, textStyles } from "./typography";
