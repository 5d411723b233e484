import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { View } from "react-native";
import BoardBody from "../components/board/BoardBody";
import BoardFooter from "../components/board/BoardFooter";
import BoardHeader from "../components/board/BoardHeader";
import Celebration from "../components/board/Celebration";
import DayPicker from "../components/board/DayPicker";
import Screen from "../components/ui/Screen";

export default function BoardScreen() {
  const [isPicking, setPicking] = useState(false);
  // Left open under another page, the picker would take that page's Back.
  useFocusEffect(useCallback(() => () => setPicking(false), []));

  return (
    <Screen>
      <BoardHeader isPicking={isPicking} setPicking={setPicking} />
      <View className="flex-1">
        {isPicking ? <DayPicker onClose={() => setPicking(false)} /> : null}
        <View
          className="flex-1"
          accessibilityElementsHidden={isPicking}
          importantForAccessibility={isPicking ? "no-hide-descendants" : "auto"}
          collapsable={false}
        >
          <BoardBody />
          <BoardFooter />
        </View>
        <Celebration />
      </View>
    </Screen>
  );
}
