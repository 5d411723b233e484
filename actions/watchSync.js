export async function syncWatch() {}
