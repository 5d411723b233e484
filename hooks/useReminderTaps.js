export function useReminderTaps() {}
