import X from "lucide-react-native/icons/x";
import { ScrollView } from "react-native";
import { useWords } from "../../hooks/useWords";
import { outcomeText } from "../../i18n/backupText";
import IconButton from "../ui/IconButton";
import Txt from "../ui/Txt";

/** It stays until it is closed, since the cause of a refusal takes a while to read. */
export default function BackupOutcome({ outcome, onClose }) {
  const words = useWords();
  return (
    <ScrollView
      className="max-h-[256px] rounded-card bg-graphite"
      contentContainerClassName="flex-row items-start"
    >
      <Txt
        testID={outcome.problem ? "backup-error" : "backup-done"}
        tone={outcome.problem ? "danger" : "primary"}
        className="min-w-0 flex-1 py-3 pl-4"
      >
        {outcomeText(outcome, words)}
      </Txt>
      <IconButton icon={X} size={18} label={words.t("common.close")} onPress={onClose} />
    </ScrollView>
  );
}
