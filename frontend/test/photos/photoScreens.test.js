import { screen } from '@testing-library/react-native';
import { getPendingResultAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { resizePhoto, selectPhoto } from '../../src/services/photos';
import { press, settle, type } from '../helpers/gestures';
import { page, refuse, renderApp } from '../helpers/renderApp';

jest.mock('expo-image-picker');
jest.mock('../../src/services/photos', () => ({ selectPhoto: jest.fn(), resizePhoto: jest.fn() }));

const ASSET = { uri: 'file:///original.jpg' };
const TEXT = 'Red sandals in size 40';
const UPLOAD = { url: '/media/0b0e7a52-6d0c-4a3e-9c55-0d6f5d1c2b3a' };
const NEVER_SETTLES = new Promise(() => {});

beforeEach(() => {
  selectPhoto.mockResolvedValue({ asset: ASSET });
  resizePhoto.mockResolvedValue('file:///resized.jpg');
  getPendingResultAsync.mockResolvedValue(null);
});

describe('a form with photos', () => {
  async function fillRequestForm(replies = { 'POST /media': UPLOAD }) {
    const app = await renderApp('/requests/new?category=stuffs', {
      replies: { 'POST /requests': () => NEVER_SETTLES, ...replies },
    });
    await type('What do you need?', TEXT);
    const getPostedBodies = () => app.callsTo('POST /requests').map(({ body }) => body);
    return { ...app, getPostedBodies };
  }

  test('a placeholder shows while the photo is being resized', async () => {
    resizePhoto.mockReturnValue(NEVER_SETTLES);
    await fillRequestForm();
    await press('Choose a photo');
    expect(screen.getByLabelText('Uploading')).toBeOnTheScreen();
  });

  test('submitting waits for a photo that is still being resized', async () => {
    let finishResize;
    resizePhoto.mockReturnValue(new Promise((resolve) => (finishResize = resolve)));
    const { getPostedBodies } = await fillRequestForm();
    await press('Choose a photo');
    await press('Post request');
    expect(getPostedBodies()).toEqual([]);
    await settle(() => finishResize('file:///resized.jpg'));
    expect(getPostedBodies()).toMatchObject([{ photos: [UPLOAD.url] }]);
  });

  test('submitting retries a failed upload, and sends nothing until it succeeds', async () => {
    const { getPostedBodies, script } = await fillRequestForm({});
    await press('Choose a photo');
    await press('Post request');
    expect(screen.getByText(/photo has not been uploaded/)).toBeOnTheScreen();
    script['POST /media'] = UPLOAD;
    await press('Post request');
    expect(getPostedBodies()).toMatchObject([{ photos: [UPLOAD.url] }]);
  });

  test('an unreadable photo says so, and leaves room for another', async () => {
    resizePhoto.mockRejectedValue(new Error('Could not decode'));
    await fillRequestForm();
    await press('Choose a photo');
    expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a photo' })).toBeOnTheScreen();
  });

  describe('when Android ends the app with the camera open', () => {
    let platform;
    beforeEach(() => void (platform = jest.replaceProperty(Platform, 'OS', 'android')));
    afterEach(() => platform.restore());

    async function restartFromCamera(pendingResult) {
      selectPhoto.mockReturnValue(NEVER_SETTLES);
      const app = await fillRequestForm();
      await press('Take a photo');
      getPendingResultAsync.mockResolvedValue(pendingResult);
      await app.restart(null);
      await screen.findByDisplayValue(TEXT);
      await settle();
      return app;
    }

    test('the form reopens with its values and the photo', async () => {
      const { getPostedBodies } = await restartFromCamera({ assets: [ASSET] });
      await press('Post request');
      expect(getPostedBodies()).toMatchObject([{ text: TEXT, photos: [UPLOAD.url] }]);
    });

    test('the form reopens only once', async () => {
      const { restart } = await restartFromCamera(null);
      await restart(null);
      await screen.findByText('Sellers near you');
      await settle();
      expect(screen.queryByRole('button', { name: 'Post request' })).toBeNull();
    });
  });
});

describe('photo search', () => {
  const SHOES = { text: 'White shoes', category: 'stuffs' };

  async function describePhoto(description = SHOES) {
    const app = await renderApp('/photo-search', {
      replies: {
        'POST /media': UPLOAD,
        'POST /photo-description': description,
        'GET /search': page([]),
      },
    });
    await press('Choose a photo');
    return app;
  }

  async function replacePhoto(script) {
    script['POST /photo-description'] = { text: 'Blue kettle', category: 'stuffs' };
    await press('Use another photo');
    await press('Choose a photo');
  }

  test('without the AI, it asks for typed words and still searches', async () => {
    const message = 'Type what you need instead.';
    const { callsTo } = await describePhoto(refuse(503, { code: 'ai_unavailable', message }));
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
    await type('Description', TEXT);
    await press('Search');
    await settle(undefined, 1000);
    expect(callsTo('GET /search').at(-1).params.q).toBe(TEXT);
  });

  test('another photo keeps a typed description', async () => {
    const { script } = await describePhoto();
    await type('Description', TEXT);
    await replacePhoto(script);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(TEXT);
  });

  test('another photo replaces the AI’s description', async () => {
    const { script } = await describePhoto();
    await replacePhoto(script);
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Blue kettle');
  });

  test('a request posted from the results has the photo', async () => {
    await describePhoto();
    await press('Search');
    await screen.findByText(/Nothing nearby yet/);
    await press('Post a request');
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });
});
