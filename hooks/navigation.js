import { router } from "expo-router";

/** A page opened by its address has nothing behind it, so it leads to the board. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function goToBoard() {
  router.dismissTo("/");
}

export function openItem({ kind, id }) {
  router.navigate(`/${kind}/${id}`);
}

export function openNewItem() {
  router.navigate("/new");
}

export function openSettings() {
  router.navigate("/settings");
}
