export async function syncReminders() {}
