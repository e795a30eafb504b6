import { fireEvent, screen } from '@testing-library/react-native';
import { positionStandIn } from '../../../dev/app/standIns/position';
import { PRELOAD_DELAY_MS } from '../../src/screens/browse/home/useResultsPreload';
import { PREFETCH_TTL_SECONDS } from '../../src/services/searchApi';
import { press, settle } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';
import { seller, tray } from './samples';

const YABA = { lat: 6.5095, lng: 3.3711 };

const replyToSearch = ({ params }) => page([params.type === 'businesses' ? seller : tray]);

/** Opens Home, and waits until it has preloaded Results. `getSearches` leaves out Home's own. */
async function openHome(options) {
  const replies = { 'GET /search': replyToSearch, 'POST /product-events': {} };
  const app = await renderApp('/', { replies, ...options });
  await screen.findByText('Ember Kitchen');
  await settle(undefined, PRELOAD_DELAY_MS);
  await screen.findByRole('searchbox', { includeHiddenElements: true });
  const getSearches = () =>
    app
      .callsTo('GET /search')
      .map(({ params }) => params)
      .filter(({ type }) => type === 'all');
  return { ...app, getSearches };
}

const touchFood = () =>
  settle(() => fireEvent(screen.getByRole('button', { name: 'Food' }), 'pressIn'));

describe('a start', () => {
  test('requests the nearby sellers once', async () => {
    const { callsTo } = await openHome();
    expect(callsTo('GET /search')).toHaveLength(1);
  });

  test('as a seller sends no search', async () => {
    const { callsTo } = await renderApp(null, { businessId: 'b1' });
    await screen.findByRole('tab', { name: 'Demand' });
    await settle(undefined, PRELOAD_DELAY_MS);
    expect(callsTo('GET /search')).toEqual([]);
  });

  test('shows Home although its prefetch fails', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const locate = jest.fn(positionStandIn.locate).mockRejectedValueOnce(new Error('No service'));
    await openHome({ position: { ...positionStandIn, locate } });
    expect(logError).toHaveBeenCalledWith(new Error('No service'));
    logError.mockRestore();
  });

  test('shows Home although the position never arrives', async () => {
    await renderApp('/', { position: { ...positionStandIn, locate: () => new Promise(() => {}) } });
    expect(await screen.findByText('Sellers near you', {}, { timeout: 500 })).toBeOnTheScreen();
  });
});

describe('the preloaded Results screen', () => {
  test('is hidden from screen readers', async () => {
    await openHome();
    expect(screen.queryByRole('searchbox')).toBeNull();
  });

  test('sends no search', async () => {
    const { getSearches } = await openHome();
    await settle();
    expect(getSearches()).toEqual([]);
  });

  test('takes the keyboard only when the search bar opens it', async () => {
    await openHome();
    expect(screen.getByRole('searchbox', { includeHiddenElements: true })).toHaveProp(
      'autoFocus',
      false,
    );
    await press('What do you need?');
    expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
  });

  test('searches from where the buyer is when it opens', async () => {
    const watch = jest.fn();
    const { getSearches } = await openHome({ position: { ...positionStandIn, watch } });
    const [reportFix] = watch.mock.lastCall;
    await settle(() => reportFix({ ...YABA, accuracyM: 10 }));
    await press('What do you need?');
    await screen.findByText(tray.title);
    expect(getSearches()).toMatchObject([YABA]);
  });

  test('records impressions once it is open', async () => {
    const { callsTo } = await openHome();
    await press('Food');
    await screen.findByText(tray.title);
    const changed = [{ item: tray, isViewable: true }];
    fireEvent(screen.getByTestId('results'), 'viewableItemsChanged', { changed });
    await settle(undefined, 5000);
    expect(callsTo('POST /product-events')[0].body.events).toEqual([
      { productId: tray.id, kind: 'impression' },
    ]);
  });
});

describe('touching a category', () => {
  test('sends its search before the finger lifts', async () => {
    const { getSearches } = await openHome();
    await touchFood();
    expect(getSearches()).toMatchObject([{ category: 'food' }]);
  });

  test('lets Results show that reply with no second request', async () => {
    const { getSearches } = await openHome();
    await touchFood();
    await press('Food');
    await screen.findByText(tray.title);
    await settle(undefined, PREFETCH_TTL_SECONDS * 1000);
    expect(screen.getByText(tray.title)).toBeOnTheScreen();
    expect(getSearches()).toHaveLength(1);
  });

  test('without opening it leaves no rows for a later tap', async () => {
    const { script } = await openHome();
    await touchFood();
    await settle(undefined, PREFETCH_TTL_SECONDS * 1000);
    script['GET /search'] = () => new Promise(() => {});
    await press('Food');
    await screen.findByRole('searchbox');
    expect(screen.queryByText(tray.title)).toBeNull();
  });

  test('has a failed search sent again when Results opens', async () => {
    const { script } = await openHome();
    script['GET /search'] = undefined;
    await touchFood();
    script['GET /search'] = replyToSearch;
    await press('Food');
    expect(await screen.findByText(tray.title)).toBeOnTheScreen();
  });
});
