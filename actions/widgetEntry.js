export function registerWidgets() {}
