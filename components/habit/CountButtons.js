import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import Tappable from "../ui/Tappable";

/** Minus and plus for one day, which `dayName` names to a screen reader. */
export default function CountButtons({ dayName, count, target, palette, onChange }) {
  const { t } = useWords();
  const buttons = [
    { kind: "remove", Icon: Minus, action: t("tile.removeOne"), disabled: count === 0 },
    { kind: "add", Icon: Plus, action: t("tile.addOne"), disabled: count >= target },
  ];

  return (
    <View className="flex-row gap-2.5">
      {buttons.map(({ kind, Icon, action, disabled }) => (
        <Tappable
          key={kind}
          label={`${action}, ${dayName}`}
          disabled={disabled}
          onPress={() => onChange({ kind })}
        >
          <View
            className="size-target items-center justify-center rounded-full"
            style={{ backgroundColor: kind === "add" ? palette.mark : palette.shade }}
          >
            <Icon size={22} color={kind === "add" ? palette.fill : palette.title} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}
