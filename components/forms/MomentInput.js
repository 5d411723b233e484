import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useBoardState } from "../../hooks/useBoardState";
import { useWords } from "../../hooks/useWords";
import { colors } from "../../src/design";
import { timeOf, utcDayOf } from "../../utils/days";
import { hourAsTime } from "../../utils/reminderPlan";
import Tappable from "../ui/Tappable";
import Txt from "../ui/Txt";
import { boxClass } from "./Field";

/** Opens the system's picker: a dialog on Android, and in place beneath the field on iOS. */
export default function MomentInput({ field, error, label, mode }) {
  const { t, fullDate, time } = useWords();
  const today = useBoardState(({ data }) => data.today);
  const [shown, setShown] = useState(null);
  const { name, value, onChange } = field;
  const isDialog = Platform.OS === "android";
  const text = value ? (mode === "date" ? fullDate(value, today) : time(value)) : t("form.noTime");

  function toggle() {
    if (shown && value) return setShown(null);
    const start = value || nextHour();
    Keyboard.dismiss();
    setShown(start);
    // A wheel reports nothing until it is turned, so what it shows has to count as chosen.
    if (!isDialog) onChange(start);
  }

  function pick(picked) {
    if (isDialog) setShown(null);
    onChange(picked);
  }

  return (
    <>
      <Tappable
        testID={`field-${name}`}
        label={`${label}, ${text}`}
        aria-expanded={Boolean(shown)}
        onPress={toggle}
        className={boxClass(error)}
      >
        <Txt tone={value ? "primary" : "secondary"}>{text}</Txt>
      </Tappable>
      {shown && (isDialog || value) ? (
        <Picker mode={mode} value={value || shown} onPick={pick} onDismiss={() => setShown(null)} />
      ) : null}
    </>
  );
}

// Days and times are wall-clock values, so the picker works in UTC and no zone can move them.
function Picker({ mode, value, onPick, onDismiss }) {
  const { t, language, hour12 } = useWords();
  const weekStart = useBoardState(({ data }) => data.settings.weekStart);
  const isDate = mode === "date";
  const read = (picked) => (isDate ? utcDayOf(picked) : picked.toISOString().slice(11, 16));

  return (
    <DateTimePicker
      testID="picker"
      mode={mode}
      value={new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`)}
      timeZoneName="UTC"
      onValueChange={(_, picked) => onPick(read(picked))}
      {...Platform.select({
        android: {
          onDismiss,
          is24Hour: !hour12,
          firstDayOfWeek: weekStart === "sun" ? 0 : 1,
          positiveButton: { label: t("form.done") },
          negativeButton: { label: t("common.cancel") },
        },
        default: {
          display: isDate ? "inline" : "spinner",
          locale: isDate ? language : undefined,
          themeVariant: "dark",
          accentColor: colors.text,
        },
      })}
    />
  );
}

function nextHour() {
  return hourAsTime(Math.min(parseInt(timeOf(Date.now()), 10) + 1, 23));
}
