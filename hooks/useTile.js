import { useDeferredValue } from "react";
import { checkTile, moveTileBy } from "../actions/board";
import { checkedText } from "../i18n/tileText";
import { announce, checkHaptic } from "./feedback";
import { openItem } from "./navigation";
import { useBoardState } from "./useBoardState";
import { readHistoryAhead } from "./useHabitHistory";

/** Follows one tile, so that a check on another never draws it again. */
export function useTile(id, isBelowFold) {
  const tile = useBoardState(({ tiles }) => tiles.get(id));
  // On a change of day, the tiles in view are drawn first and the rest catch up.
  const lagging = useDeferredValue(isBelowFold ? tile : null);
  return tile && lagging && lagging.date !== tile.date ? lagging : tile;
}

export function useTileActions(tile, words) {
  function open() {
    if (tile.kind === "habit") readHistoryAhead(tile.id);
    openItem(tile);
  }

  async function check(change) {
    const outcome = await checkTile(tile, change);
    if (!outcome) return;
    checkHaptic(outcome);
    announce(checkedText(outcome, words));
  }

  async function move(step) {
    const position = await moveTileBy(tile.id, step);
    if (position) announce(words.t("tile.moved", { title: tile.title, position }));
  }

  return {
    open,
    check: () => check(),
    removeOne: () => check({ kind: "remove" }),
    moveEarlier: () => move(-1),
    moveLater: () => move(1),
  };
}
