import Animated, { useReducedMotion } from "react-native-reanimated";

/** A view whose colour, opacity and transform ease on the UI thread, unless motion is reduced. */
export default function Eased({ duration, style, ...props }) {
  const easing = useReducedMotion()
    ? null
    : {
        transitionProperty: ["backgroundColor", "opacity", "transform"],
        transitionDuration: duration,
        transitionTimingFunction: "ease-out",
      };
  return <Animated.View style={{ ...style, ...easing }} {...props} />;
}
