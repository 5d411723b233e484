import { PortalHost } from "@rn-primitives/portal";
import { View } from "react-native";
import { create } from "zustand";

const useOpenSheets = create(() => ({ count: 0 }));

/** Draws sheets over its children, and keeps focus and screen readers off what they cover. */
export default function SheetHost({ children }) {
  const covered = useOpenSheets(({ count }) => count > 0);
  return (
    <>
      <View className="flex-1" aria-hidden={covered} inert={covered} collapsable={false}>
        {children}
      </View>
      <PortalHost />
    </>
  );
}

/** Returns the function that uncovers it. */
export function coverPage() {
  useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
}
