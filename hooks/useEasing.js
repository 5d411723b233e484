import { useReducedMotion } from "react-native-reanimated";

/** Style that eases changes to these properties on the UI thread, unless motion is reduced. */
export function useEasing(properties, duration) {
  return useReducedMotion()
    ? null
    : {
        transitionProperty: properties,
        transitionDuration: duration,
        transitionTimingFunction: "ease-out",
      };
}
