// Safari on an iPhone has none.
const { Notification } = globalThis;

const listeners = new Set();

export async function requestAlertPermission() {
  if (Notification?.permission === 'default') await Notification.requestPermission();
}

export async function showAlert({ id, title, body, data }) {
  if (Notification?.permission !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.addEventListener('click', () => {
    globalThis.focus();
    notification.close();
    for (const listener of listeners) listener(data);
  });
}

export function addAlertOpenListener(listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
