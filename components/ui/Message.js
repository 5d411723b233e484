import { View } from "react-native";
import Txt from "./Txt";

/** An empty or error state. Its children say what to do next. */
export default function Message({ title, body, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-12">
      <Txt variant="heading" role="heading" className="text-center">
        {title}
      </Txt>
      <Txt tone="secondary" className="mb-3 text-center">
        {body}
      </Txt>
      {children}
    </View>
  );
}
