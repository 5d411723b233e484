import { View } from "react-native";
import { colors } from "../../src/design";

// Beyond this, segments would be too thin to tell apart, so each stands for several tiles.
const MAX_SEGMENTS = 24;

/** A segment for each tile, filled in its colour once it is done. */
export default function ProgressBar({ total, doneColors }) {
  const length = Math.min(total, MAX_SEGMENTS);
  return (
    <View aria-hidden className="h-1 flex-row gap-1">
      {Array.from({ length }, (_, index) => (
        <Segment key={index} color={doneColors[Math.ceil(((index + 1) * total) / length) - 1]} />
      ))}
    </View>
  );
}

function Segment({ color }) {
  return (
    <View className="flex-1 rounded-full" style={{ backgroundColor: color ?? colors.graphite }} />
  );
}
