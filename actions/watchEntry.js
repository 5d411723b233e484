export function registerWatch() {}
