import { Image } from "react-native";

export default function BoardMark() {
  return (
    <Image source={require("../assets/splash-icon.png")} alt="" style={{ width: 96, height: 96 }} />
  );
}
