// The part of expo-notifications that the app uses, with the system's side open to tests.
export const system = {
  permission: { granted: true, status: "granted" },
  scheduled: new Map(),
  presented: new Map(),
  channels: new Map(),
  categories: new Map(),
  listeners: new Set(),
  lastResponse: null,
  handler: null
};

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const SchedulableTriggerInputTypes = { DATE: "date", CALENDAR: "calendar" };
export const AndroidImportance = { HIGH: 6 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };

export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => system.permission;
export const setNotificationHandler = (handler) => void (system.handler = handler);
export const setNotificationChannelAsync = async (id, channel) => void system.channels.set(id, channel);
export const setNotificationCategoryAsync = async (id, actions) => void system.categories.set(id, actions);
export const scheduleNotificationAsync = async (request) => void system.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id) => void system.scheduled.delete(id);
export const getAllScheduledNotificationsAsync = async () => [...system.scheduled.values()];
export const getPresentedNotificationsAsync = async () => [...system.presented.values()];
export const dismissNotificationAsync = async (id) => void system.presented.delete(id);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
