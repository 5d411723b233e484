import X from "lucide-react-native/icons/x";
import { useController } from "react-hook-form";
import { View } from "react-native";
import IconButton from "../ui/IconButton";
import Field from "./Field";
import MomentInput from "./MomentInput";

/** A day or a time of day, by `mode`. With a `clearLabel` it can be left empty. */
export default function MomentField({ control, name, label, mode, clearLabel }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error}>
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          <MomentInput field={field} error={fieldState.error} label={label} mode={mode} />
        </View>
        {clearLabel && field.value ? (
          <IconButton
            icon={X}
            size={18}
            label={clearLabel}
            onPress={() => field.onChange("")}
            className="h-12"
          />
        ) : null}
      </View>
    </Field>
  );
}
