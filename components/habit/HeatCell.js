import { Rect } from "react-native-svg";

export default function HeatCell(props) {
  return <Rect {...props} />;
}
