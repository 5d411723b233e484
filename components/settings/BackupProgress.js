import { View } from "react-native";
import { useWords } from "../../hooks/useWords";
import Sheet from "../ui/Sheet";

/** It cannot be closed: it goes when the work ends. */
export default function BackupProgress({ job, share }) {
  const { t } = useWords();
  const title = t(`backup.working.${job}`);
  const percent = Math.round(share * 100);

  return (
    <Sheet title={title} onClose={stayOpen}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="mb-6 h-1.5 overflow-hidden rounded-full bg-raised"
      >
        <View className="h-full rounded-full bg-text" style={{ width: `${percent}%` }} />
      </View>
    </Sheet>
  );
}

function stayOpen() {}
