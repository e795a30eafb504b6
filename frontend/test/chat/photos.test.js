import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { deleteOutboxPhoto, getOutboxPhotoUri } from '../../src/services/outboxPhotos';
import { resizePhoto, selectPhoto } from '../../src/services/photos';
import { press, settle } from '../helpers/gestures';
import { createMemorySocket } from '../helpers/memorySocket';
import { ME, refuse } from '../helpers/renderApp';
import {
  CONVERSATION,
  createStoredMessage,
  getLastSend,
  getSentBodies,
  openThread,
  queryTicks,
  sendText,
} from './fixtures';

jest.mock('../../src/services/photos', () => ({ selectPhoto: jest.fn(), resizePhoto: jest.fn() }));

const UPLOAD_REPLIES = { 'POST /media': { url: '/media/photo' } };

const readOutbox = async () => JSON.parse(await AsyncStorage.getItem('outbox'));

beforeEach(() => {
  const file = new File(Paths.cache, 'resized.jpg');
  file.create({ overwrite: true });
  selectPhoto.mockResolvedValue({ asset: {} });
  resizePhoto.mockResolvedValue(file.uri);
});

/** Attaches a photo while offline, optionally sends it, and closes the app. Returns the outbox. */
async function attachPhotoOffline({ shouldSend }) {
  await openThread({ socket: createMemorySocket({ isCut: true }) });
  await press('Choose a photo');
  if (shouldSend) await press('Send');
  const outbox = await readOutbox();
  await screen.unmountAsync();
  return outbox;
}

test('a photo attached offline is still in the draft after a restart', async () => {
  await openThread({ storage: { outbox: await attachPhotoOffline({ shouldSend: false }) } });
  expect(screen.getByText('Photo ready to send')).toBeVisible();
});

test('Send waits while a photo is being resized', async () => {
  resizePhoto.mockReturnValue(new Promise(() => {}));
  await openThread();
  await press('Choose a photo');
  expect(screen.getByText('Preparing the photo')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('a photo sent offline before a restart', () => {
  let storage;
  let photoId;
  beforeEach(async () => {
    storage = { outbox: await attachPhotoOffline({ shouldSend: true }) };
    [{ photoId }] = storage.outbox[ME.id].queue;
  });

  test('stays pending until its upload succeeds', async () => {
    const { socket, script } = await openThread({ storage });
    expect(queryTicks('Pending')).toHaveLength(1);
    Object.assign(script, UPLOAD_REPLIES);
    await settle(undefined, 4000);
    expect(getLastSend(socket).payload.photoUrl).toBe('/media/photo');
  });

  test('is deleted from the device once it is sent', async () => {
    const { socket } = await openThread({ storage, replies: UPLOAD_REPLIES });
    expect(await getOutboxPhotoUri(photoId)).not.toBeNull();
    const event = getLastSend(socket);
    await settle(() => event.acknowledge({ message: createStoredMessage(1, event) }));
    expect(await getOutboxPhotoUri(photoId)).toBeNull();
  });

  test('holds up no later message when the daily upload limit is reached', async () => {
    const replies = { 'POST /media': refuse(429, { message: 'Too many uploads.' }) };
    const { socket } = await openThread({ storage, replies });
    await sendText('Next');
    expect(screen.getByText('Too many uploads.')).toBeVisible();
    expect(getSentBodies(socket)).toEqual(['Next']);
  });

  test('says so if its file is gone', async () => {
    await deleteOutboxPhoto(photoId);
    await openThread({ storage });
    expect(screen.getByText('This photo is no longer on this device.')).toBeVisible();
  });
});

test('an outbox stored by release 1.0.0 sends its queued and drafted photos', async () => {
  const queued = {
    conversationId: 'c1',
    senderId: ME.id,
    clientId: 'queued',
    body: '',
    photoUrl: '/media/queued',
    sentAt: '2026-03-01T10:00:00Z',
    conversation: CONVERSATION,
  };
  const outbox = { [ME.id]: { queue: [queued], drafts: { c1: { photoUrl: '/media/drafted' } } } };
  const { socket } = await openThread({ storage: { outbox } });
  const event = getLastSend(socket);
  await settle(() => event.acknowledge({ message: createStoredMessage(1, event) }));
  await press('Send');
  expect([event, getLastSend(socket)].map(({ payload }) => payload.photoUrl)).toEqual([
    '/media/queued',
    '/media/drafted',
  ]);
});
