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

const CHANNEL = 'requests';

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
export async function allowAlerts(channelName) {
  // Android asks only once the app has a channel.
  await setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}

/** Shows a local notification at once. One with the same `id` replaces it. */
export const showAlert = ({ id, ...content }) =>
  scheduleNotificationAsync({ identifier: id, content, trigger: { channelId: CHANNEL } });

/** Calls back with the `data` of a tapped notification, until the returned function is called. */
export function onAlertOpened(open) {
  function receive({ notification }) {
    clearLastNotificationResponse();
    open(notification.request.content.data);
  }
  // A tap that started the app came before anything was listening.
  const launch = getLastNotificationResponse();
  if (launch) receive(launch);
  const subscription = addNotificationResponseReceivedListener(receive);
  return () => subscription.remove();
}
