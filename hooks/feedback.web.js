// A browser has no haptics, and speaks through the live region in public/index.html.
export function tapHaptic() {}

export function checkHaptic() {}

export function announce(text) {
  document.getElementById("announcer").textContent = text;
}
