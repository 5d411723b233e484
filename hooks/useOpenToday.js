import { useFocusEffect } from "expo-router";
import { selectToday } from "../actions/board";
import { goToBoard } from "./navigation";

export function useOpenToday() {
  useFocusEffect(showToday);
}

function showToday() {
  selectToday();
  goToBoard();
}
