import { Platform } from 'react-native';

// Stands in for expo-notifications, on iOS and on Android 13 or later.

const isAndroid = Platform.OS === 'android';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

const freshInstall = () => ({
  isAllowed: false,
  refusals: 0,
  /** What the user says when the system asks. */
  willAllow: true,
  timesAsked: 0,
  channels: new Map(),
  pending: new Map(),
  lastResponse: null,
});

const responseListeners = new Set();

/** The system's side. */
export const notificationCenter = {
  ...freshInstall(),
  reset: (state = {}) => Object.assign(notificationCenter, freshInstall(), state),
  tap(request) {
    const response = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date: Date.now(), request },
    };
    notificationCenter.lastResponse = response;
    responseListeners.forEach((listener) => listener(response));
  },
};

/** iOS asks once. Android asks twice, and says "denied" before it has asked at all. */
export async function getPermissionsAsync() {
  const { isAllowed, refusals } = notificationCenter;
  return {
    status: isAllowed ? 'granted' : isAndroid || refusals > 0 ? 'denied' : 'undetermined',
    granted: isAllowed,
    canAskAgain: isAllowed || refusals < (isAndroid ? 2 : 1),
    expires: 'never',
  };
}

export async function requestPermissionsAsync() {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain && (!isAndroid || notificationCenter.channels.size > 0)) {
    notificationCenter.timesAsked++;
    if (notificationCenter.willAllow) notificationCenter.isAllowed = true;
    else notificationCenter.refusals++;
  }
  return getPermissionsAsync();
}

/** Only its name changes once a channel exists. */
export async function setNotificationChannelAsync(id, { name, importance }) {
  const { channels } = notificationCenter;
  if (isAndroid) channels.set(id, { id, importance, ...channels.get(id), name });
  return getNotificationChannelAsync(id);
}

export const getNotificationChannelAsync = async (id) =>
  notificationCenter.channels.get(id) ?? null;

/** iOS refuses a time that has passed, and Android drops it. */
export async function scheduleNotificationAsync(request) {
  if (request.trigger.date > Date.now())
    notificationCenter.pending.set(request.identifier, request);
  else if (isAndroid) notificationCenter.pending.delete(request.identifier);
  else throw new Error('Failed to schedule notification: time interval must be greater than 0');
  return request.identifier;
}

export const cancelScheduledNotificationAsync = async (id) =>
  void notificationCenter.pending.delete(id);

export const cancelAllScheduledNotificationsAsync = async () => notificationCenter.pending.clear();

export function addNotificationResponseReceivedListener(listener) {
  responseListeners.add(listener);
  return { remove: () => void responseListeners.delete(listener) };
}

export const getLastNotificationResponse = () => notificationCenter.lastResponse;

export function clearLastNotificationResponse() {
  notificationCenter.lastResponse = null;
}
