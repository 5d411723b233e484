export { colors, habitColors } from "./colors";
export { layout } from "./layout";
export { motion } from "./motion";
export { radius } from "./radius";
export { fonts, typeScale } from "./typography";
