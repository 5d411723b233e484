export { standIn as device } from "./standIn";
