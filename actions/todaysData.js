import { boardStore } from "../store/boardStore";
import { dayOf } from "../utils/days";
import { reloadData } from "./commit";

/** With no screen mounted, the store may be empty or days behind. It rejects if the read fails. */
export async function todaysData() {
  if (boardStore.getState().data?.today !== dayOf(Date.now())) await reloadData();
  return boardStore.getState().data;
}
