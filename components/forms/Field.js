import { clsx } from "clsx";
import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import Txt from "../ui/Txt";

/** A label, the control, and its error beneath. */
export default function Field({ label, error, className, testID, children }) {
  const { t } = useWords();
  return (
    <View testID={testID} className={clsx("gap-1.5", className)}>
      <Txt variant="detail" tone="secondary">
        {label}
      </Txt>
      {children}
      {error ? (
        <Txt variant="detail" tone="danger" role="alert">
          {t(`invalid.${error.message}`)}
        </Txt>
      ) : null}
    </View>
  );
}

/** The box that every input sits in. */
export function boxClass(error) {
  return clsx(
    "min-h-12 rounded-card border bg-graphite px-3.5 py-3 font-regular text-tile text-text",
    error ? "border-danger" : "border-graphite",
  );
}
