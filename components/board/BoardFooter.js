import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { openNewItem } from "../../hooks/navigation";
import { useWords } from "../../hooks/useWords";
import { colors } from "../../src/design";
import IconButton from "../ui/IconButton";
import UndoBar from "./UndoBar";

export default function BoardFooter() {
  const { t } = useWords();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 flex-row items-end justify-end gap-3 p-margin"
    >
      <UndoBar />
      <IconButton
        testID="add"
        icon={Plus}
        size={26}
        color={colors.background}
        label={t("board.add")}
        onPress={openNewItem}
        className="size-addButton bg-text"
      />
    </View>
  );
}
