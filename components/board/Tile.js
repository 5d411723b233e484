import { memo, useState } from "react";
import { Pressable } from "react-native";
import Animated from "react-native-reanimated";
import { useTile } from "../../hooks/useTile";
import { useEasing } from "../../hooks/useEasing";
import { useWords } from "../../hooks/useWords";
import { tileLabel } from "../../i18n/tileText";
import { motion, radius } from "../../src/design";
import { tileColors } from "../../utils/tileColors";
import CheckCircle from "./CheckCircle";
import HabitFace from "./HabitFace";
import TaskFace from "./TaskFace";
import { NOT_AFTER_DRAG, shortcutProps } from "./tileGestures";

// The body and the circle are siblings, so that each is a control of its own.
function Tile({ id, height }) {
  const words = useWords();
  const { tile, open, check, ...shortcuts } = useTile(id, words);
  const [isPressed, setPressed] = useState(false);
  const transition = useEasing(["backgroundColor", "transform"], motion.quick);
  // The grid lets go of a tile one render after the store does.
  if (!tile) return null;

  const palette = tileColors(tile);
  const Face = tile.kind === "task" ? TaskFace : HabitFace;
  const shortcutsProps = shortcutProps(tile, shortcuts, words);

  return (
    <Animated.View
      testID={`tile-${id}`}
      style={{
        height,
        borderRadius: radius.tile,
        backgroundColor: palette.fill,
        transform: [{ scale: isPressed ? 0.97 : 1 }],
        ...transition,
      }}
    >
      <Pressable
        role="button"
        aria-label={tileLabel(tile, words)}
        accessibilityHint={words.t("tile.openHint")}
        onPress={open}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        className="flex-1 justify-between rounded-tile px-3.5 pb-2.5 pt-3.5"
        {...NOT_AFTER_DRAG}
        {...shortcutsProps}
      >
        <Face tile={tile} palette={palette} words={words} />
      </Pressable>
      <CheckCircle tile={tile} palette={palette} words={words} onPress={check} />
    </Animated.View>
  );
}

export default memo(Tile);
