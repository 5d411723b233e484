export async function takeInWidgetChecks() {}

export async function syncWidgets() {}
