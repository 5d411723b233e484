import { View } from "react-native";

/** A browser eases by itself, at less cost to each tile than Reanimated. */
export default function Eased({ duration, style, ...props }) {
  return (
    <View
      className="transition-[background-color,opacity,transform] ease-out motion-reduce:transition-none"
      style={{ ...style, transitionDuration: `${duration}ms` }}
      {...props}
    />
  );
}
