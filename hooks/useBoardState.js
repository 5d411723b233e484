import { useStore } from "zustand";
import { boardStore } from "../store/boardStore";

export function useBoardState(selector) {
  return useStore(boardStore, selector);
}
