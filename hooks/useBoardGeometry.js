import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { boardGeometry } from "../utils/grid";
import { useTextScale } from "./useTextScale";

export function useBoardGeometry() {
  const { width, height } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return boardGeometry({ width: width - left - right, height, textScale: useTextScale() });
}
