import { useEffect, useState } from "react";
import { moveTile } from "../actions/board";
import { tapHaptic } from "./feedback";
import { useBoardState } from "./useBoardState";

const BATCH_PAUSE_MS = 50;

/** The ids to lay out. Those below the first screenful follow in batches, so launch never waits. */
export function useTileGrid(batchSize) {
  const order = useBoardState((state) => state.order);
  const [batches, setBatches] = useState(1);
  // The grid keeps a dropped order until its ids change, so a refused drop has to pass through here.
  const [dropped, setDropped] = useState(null);
  const shown = batches * batchSize;
  const isPartial = shown < order.length;

  useEffect(() => {
    if (!isPartial) return;
    const timer = setTimeout(() => setBatches(batches + 1), BATCH_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [batches, isPartial]);

  async function onDragEnd({ key, toIndex, data }) {
    setDropped(data);
    await moveTile(key, toIndex);
    setTimeout(() => setDropped(null));
  }

  return { ids: dropped ?? order.slice(0, shown), onDragStart: tapHaptic, onDragEnd };
}
