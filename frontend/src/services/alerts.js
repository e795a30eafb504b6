import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';

// Android keeps the user's settings for a channel under this id.
const CHANNEL_ID = 'requests';

// Without this, a notification is not shown while the app is open.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Asks for permission, unless the person has already answered. */
export async function requestAlertPermission(channelName) {
  // Android asks only once the app has a channel.
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}

/** Shows a local notification at once. One with the same `id` replaces it. */
export const showAlert = ({ id, ...content }) =>
  scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL_ID } });

/** Calls back with the `data` of a tapped notification, until the returned function is called. */
export function addAlertOpenListener(listener) {
  function handleResponse({ notification }) {
    clearLastNotificationResponse();
    listener(notification.request.content.data);
  }
  // A tap that started the app came before anything was listening.
  const launch = getLastNotificationResponse();
  if (launch) handleResponse(launch);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
