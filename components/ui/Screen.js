import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The dark page, clear of the status bar, the home bar and any notch. */
export default function Screen({ children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="main"
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {children}
    </View>
  );
}
