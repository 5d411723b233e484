import { closeDatabase } from "../storage/database";
import { boardStore } from "../store/boardStore";

/** Forgets what a killed app would forget. The database keeps its contents. */
export async function restartApp() {
  await closeDatabase();
  boardStore.setState(boardStore.getInitialState(), true);
}
