import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import Txt from "../ui/Txt";

/** `name` is "current" or "best". */
export default function StreakCard({ name, streak }) {
  const { t } = useWords();
  return (
    <View accessible className="grow basis-[8rem] gap-0.5 rounded-tile bg-surface px-4 py-3.5">
      <Txt variant="detail" tone="secondary">
        {t(`habitPage.${name}`)}
      </Txt>
      <View className="flex-row items-baseline gap-1.5">
        <Txt variant="title" testID={`streak-${name}`}>
          {streak.length}
        </Txt>
        <Txt variant="detail" tone="secondary">
          {t(`habitPage.${streak.unit}`, { count: streak.length })}
        </Txt>
      </View>
    </View>
  );
}
