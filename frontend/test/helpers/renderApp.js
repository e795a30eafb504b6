import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { billingStandIn } from '../../../dev/app/standIns/billing';
import { positionStandIn } from '../../../dev/app/standIns/position';
import App from '../../App';
import { createMemorySocket } from './memorySocket';

export const ME = {
  id: 'me',
  name: 'Ada Obi',
  email: 'ada@example.test',
  phone: null,
  language: 'en',
  currency: 'NGN',
  creditBalance: 40,
  referralCode: 'ADA23456',
  isReviewer: false,
  notifications: { badge: true, phone: true, email: true },
};

export const page = (items, rest) => ({ items, nextCursor: null, ...rest });

/** A reply that refuses the call. */
export const refuse = (status, error) => () =>
  Promise.reject({ response: { status, data: { error } } });

/**
 * The whole app at a screen's link, over a scripted server. `replies` maps "GET /path" to a reply,
 * or to a function of `{params, body, headers}`. Any other call fails as if the API were away.
 * A null `path` starts the app without a link.
 */
export async function renderApp(path, options = {}) {
  const {
    replies,
    me,
    businessId = null,
    storage,
    socket = createMemorySocket(),
    ...services
  } = options;
  const user = { ...ME, ...me };
  const script = { 'GET /me': user, 'POST /writes/settle': { committed: false }, ...replies };
  const calls = [];

  async function request({ method, url, params, data: body, headers }) {
    const call = { name: `${method.toUpperCase()} ${url}`, params, body, headers };
    calls.push(call);
    const reply = script[call.name];
    if (!reply) throw new Error(`No reply for ${call.name}`);
    return { data: typeof reply === 'function' ? await reply(call) : reply };
  }

  const saved = {
    session: { token: 'token', user, businessId },
    preferences: { theme: 'system', language: user.language },
    ...storage,
  };
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(saved).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const server = { url: 'http://api.test', request, connect: () => socket };
  function start(startPath) {
    Linking.getInitialURL.mockResolvedValue(startPath && `askaround://${startPath.slice(1)}`);
    return renderAsync(
      <App server={server} position={positionStandIn} billing={billingStandIn} {...services} />,
    );
  }

  await start(path);
  return {
    socket,
    script,
    callsTo: (name) => calls.filter((call) => call.name === name),
    /** Closes the app and starts it again with what it has stored. */
    async restart(restartPath = path) {
      await screen.unmountAsync();
      await start(restartPath);
    },
  };
}
