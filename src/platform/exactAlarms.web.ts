export const asksForExactAlarms = false;

export async function openExactAlarmSettings() {}
