import { useEffect, useState } from "react";
import { loadHabitHistory } from "../actions/items";

/** The habit with every count it has, read again whenever it changes. Null until the first read. */
export function useHabitHistory(habit) {
  const [history, setHistory] = useState(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return;
    loadHabitHistory(habit.id).then(
      (loaded) => loaded && setHistory(loaded),
      () => setFailed(true),
    );
  }, [habit, failed]);

  return { history, failed, retry: () => setFailed(false) };
}
