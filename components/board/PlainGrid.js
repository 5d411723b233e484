import { View } from "react-native";
import { layout } from "../../src/design";

/** Lays tiles out exactly as the sortable grid will, at a fraction of its cost to launch. */
export default function PlainGrid({ data, renderItem, columns }) {
  const cell = { width: `${100 / columns}%`, paddingHorizontal: layout.gap / 2 };
  return (
    <View className="flex-row flex-wrap gap-y-gap" style={{ marginHorizontal: -layout.gap / 2 }}>
      {data.map((item, index) => (
        <View key={item} style={cell}>
          {renderItem({ item, index })}
        </View>
      ))}
    </View>
  );
}
