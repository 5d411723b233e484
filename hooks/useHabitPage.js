import { setHabitArchived } from "../actions/items";
import { goBack } from "./navigation";
import { useBoardState } from "./useBoardState";
import { useDeletion } from "./useDeletion";
import { useHabit } from "./useItem";
import { usePageCheck } from "./usePageCheck";

/** `habit` is as useHabit gives it. */
export function useHabitPage(id) {
  const today = useBoardState(({ data }) => data.today);
  const weekStart = useBoardState(({ data }) => data.settings.weekStart);
  const { shown: habit, remove } = useDeletion(useHabit(id));
  const check = usePageCheck(id);

  return {
    habit,
    calendar: { today, weekStart },
    check,
    archive: async () => (await setHabitArchived(id, true)) && goBack(),
    unarchive: () => setHabitArchived(id, false),
    remove,
  };
}
