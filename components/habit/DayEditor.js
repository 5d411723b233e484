import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { cellText } from "../../i18n/pageText";
import { colors } from "../../src/design";
import IconButton from "../ui/IconButton";
import Txt from "../ui/Txt";
import CountButtons from "./CountButtons";

/** Names and edits one day of the heatmap. A step is null where the heatmap ends. */
export default function DayEditor({ cell, today, color, onEarlier, onLater, onChange }) {
  const words = useWords();
  const dayName = words.fullDate(cell.date, today);
  const palette = {
    mark: color,
    fill: colors.background,
    shade: colors.raised,
    title: colors.text,
  };

  return (
    <View className="gap-1">
      <View className="-mr-2.5 flex-row items-center">
        <Txt variant="strong" className="flex-1">
          {dayName}
        </Txt>
        <IconButton
          icon={ChevronLeft}
          label={words.t("habitPage.dayBefore")}
          disabled={!onEarlier}
          onPress={onEarlier}
        />
        <IconButton
          icon={ChevronRight}
          label={words.t("habitPage.dayAfter")}
          disabled={!onLater}
          onPress={onLater}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <Txt tone="secondary" className="grow basis-[8rem]">
          {cellText(cell, words)}
        </Txt>
        <CountButtons
          dayName={dayName}
          count={cell.count}
          target={cell.target}
          palette={palette}
          onChange={onChange}
        />
      </View>
    </View>
  );
}
