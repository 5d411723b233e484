import Check from "lucide-react-native/icons/check";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import { colors, habitColors } from "../../src/design";
import Tappable from "../ui/Tappable";
import Field from "./Field";

/** Each swatch is a small tile, in the colours that the board will use. */
export default function ColorField({ control }) {
  const { t } = useWords();
  const { field } = useController({ control, name: "color" });

  return (
    <Field label={t("form.color")} testID="field-color">
      <View role="radiogroup" aria-label={t("form.color")} className="-m-1 flex-row flex-wrap">
        {Object.entries(habitColors).map(([name, { tile, accent }]) => {
          const chosen = name === field.value;
          return (
            <Tappable
              key={name}
              testID={`color-${name}`}
              role="radio"
              aria-checked={chosen}
              label={t(`colorName.${name}`)}
              onPress={() => field.onChange(name)}
              className="w-[16.66%] p-1"
            >
              <View
                className="h-10 items-center justify-center rounded-control border-2"
                style={{ backgroundColor: tile, borderColor: chosen ? colors.text : tile }}
              >
                {chosen ? (
                  <Check size={18} strokeWidth={3} color={colors.text} />
                ) : (
                  <View className="size-2 rounded-full" style={{ backgroundColor: accent }} />
                )}
              </View>
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}
