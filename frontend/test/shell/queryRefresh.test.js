import AsyncStorage from '@react-native-async-storage/async-storage';
import { api, pagedQuery } from '../../src/services/api';
import { openStore } from '../../src/store';
import { refreshAfterDisconnection } from '../../src/store/queryRefresh';
import { signedIn } from '../../src/store/sessionSlice';
import { ME, page, refuse } from '../helpers/renderApp';

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    testResults: pagedQuery(build, {
      query: () => ({ url: '/results' }),
      providesTags: ['Search'],
    }),
    testProduct: build.query({ query: () => ({ url: '/product' }), providesTags: ['Product'] }),
    testWrite: build.mutation({ query: () => ({ method: 'post', url: '/write' }) }),
  }),
});

const failToConnect = () => Promise.reject(new Error('Network Error'));
const refuseAsGone = refuse(404, { code: 'not_found' });

async function startStore(overrides) {
  const handlers = {
    '/results': () => page([]),
    '/product': () => ({}),
    '/health': () => ({}),
    ...overrides,
  };
  const request = jest.fn(async ({ url }) => ({ data: await handlers[url]() }));
  await AsyncStorage.clear();
  const store = await openStore({ server: { request } });
  store.dispatch(signedIn({ token: 'token', user: ME }));
  return {
    handlers,
    countRequests: (url) => request.mock.calls.filter(([call]) => call.url === url).length,
    async dispatch(action) {
      store.dispatch(action);
      await jest.advanceTimersByTimeAsync(100);
    },
  };
}

test('a query that finds something gone reloads the lists, and not itself', async () => {
  const { dispatch, countRequests } = await startStore({ '/product': refuseAsGone });
  await dispatch(endpoints.testResults.initiate());
  await dispatch(endpoints.testProduct.initiate());
  expect(['/results', '/product'].map(countRequests)).toEqual([2, 1]);
});

test('a list that becomes gone does not reload itself without end', async () => {
  const { dispatch, countRequests, handlers } = await startStore({ '/product': refuseAsGone });
  await dispatch(endpoints.testResults.initiate());
  handlers['/results'] = refuseAsGone;
  await dispatch(endpoints.testProduct.initiate());
  expect(countRequests('/results')).toBe(2);
});

test.each([
  ['sold_out', 2],
  ['invalid_input', 1],
])('after a write is refused with %s, queries have loaded %i times', async (code, expected) => {
  const { dispatch, countRequests } = await startStore({ '/write': refuse(409, { code }) });
  await dispatch(endpoints.testResults.initiate());
  await dispatch(endpoints.testProduct.initiate());
  await dispatch(endpoints.testWrite.initiate());
  expect(['/results', '/product'].map(countRequests)).toEqual([expected, expected]);
});

test('a lost response reloads queries once the API is reachable', async () => {
  const { dispatch, countRequests, handlers } = await startStore({
    '/write': failToConnect,
    '/health': failToConnect,
  });
  await dispatch(endpoints.testProduct.initiate());
  await dispatch(endpoints.testWrite.initiate());
  expect(countRequests('/product')).toBe(1);

  handlers['/health'] = () => ({});
  await jest.advanceTimersByTimeAsync(3000);
  expect(countRequests('/product')).toBe(2);
});

test.each([
  ['failed', { '/results': failToConnect }, 2],
  ['loaded', {}, 1],
])(
  'when the socket reconnects, results are reloaded only if they failed: %s',
  async (_name, handlers, expected) => {
    const { dispatch, countRequests } = await startStore(handlers);
    await dispatch(endpoints.testResults.initiate());
    await dispatch(refreshAfterDisconnection());
    expect(countRequests('/results')).toBe(expected);
  },
);
