import { Platform } from "react-native";

/** Props that run the handler named by a pressed key. Phones have no such keys. */
export function keyProps(handlerFor) {
  if (Platform.OS !== "web") return null;
  return {
    onKeyDown(event) {
      const handler = handlerFor(event);
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}

/** React Native Web presses only buttons on Space, yet checkboxes, radios and switches need it too. */
export function spaceKeyProps(onPress) {
  return keyProps(({ key }) => key === " " && onPress);
}
