import { useState } from "react";
import { Pressable } from "react-native";
import Animated from "react-native-reanimated";
import { useEasing } from "../../hooks/useEasing";
import { checkLabel } from "../../i18n/tileText";
import { motion } from "../../src/design";
import { spaceKeyProps } from "../ui/keyProps";
import Ring from "./Ring";
import { NOT_AFTER_DRAG } from "./tileGestures";

/** Its target is the tile's whole corner, a good deal larger than the circle drawn. */
export default function CheckCircle({ tile, palette, words, onPress }) {
  const [isPressed, setPressed] = useState(false);
  const easing = useEasing(["transform"], motion.press);

  return (
    <Pressable
      testID={`check-${tile.id}`}
      role="checkbox"
      aria-checked={tile.done}
      aria-label={checkLabel(tile, words)}
      accessibilityHint={tile.target > 1 && !tile.done ? words.t("tile.addOne") : undefined}
      disabled={!tile.checkable}
      onPress={onPress}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      className="absolute right-0 top-0 size-14 items-center justify-center rounded-tile"
      {...NOT_AFTER_DRAG}
      {...(tile.checkable && spaceKeyProps(onPress))}
    >
      <Animated.View style={{ transform: [{ scale: isPressed ? 0.85 : 1 }], ...easing }}>
        <Ring tile={tile} palette={palette} />
      </Animated.View>
    </Pressable>
  );
}
