import { claimDatabase } from "../storage/connection";
import { NewerDatabaseError } from "../storage/database";
import { boardStore } from "../store/boardStore";
import { reloadData } from "./commit";
import { publish } from "./publish";

/**
 * The one routine for launch, foreground, midnight, a zone change and the background refresh.
 * It needs no screen. Publishing takes in the checks that are waiting.
 */
export async function refresh() {
  if (await loadBoard()) await publish();
}

/** Resolves to whether the data could be read. If not, the store says why. */
export async function loadBoard() {
  try {
    await claimDatabase(() => boardStore.setState({ obstacle: "waiting" }));
    await reloadData();
    boardStore.setState({ obstacle: null });
    return true;
  } catch (error) {
    boardStore.setState({ obstacle: error instanceof NewerDatabaseError ? "newer" : "unreadable" });
    return false;
  }
}
