import { screen } from '@testing-library/react-native';
import { press, settle } from '../helpers/gestures';
import { page, renderApp } from '../helpers/renderApp';

const SPEND = 'POST /credits/spend';
const PREVIEW = 'GET /products/tray/boost-preview';
const STATS = 'GET /products/tray/stats';
const TRAY = {
  id: 'tray',
  title: 'Party jollof tray',
  category: 'food',
  photos: [],
  price: 1_850_000,
  currency: 'NGN',
  business: { name: 'Ember Kitchen' },
  branchCount: 1,
  available: true,
  boostedUntil: null,
};
const SABO = {
  id: 'sabo',
  name: 'Sabo',
  gains: true,
  rankRange: { best: 2, worst: 23 },
  boostedRankRange: { best: 1, worst: 5 },
};
const BOUGHT = { boostedUntil: new Date(2027, 0, 10, 10, 31).toISOString() };
const DAYS = [
  { date: '2027-01-06', impressions: 12, opens: 2, orders: 0, boosted: false },
  { date: '2027-01-07', impressions: 41, opens: 9, orders: 3, boosted: true },
];
const BOOST = {
  id: 'boost',
  startsAt: '2027-01-06T12:00:00',
  endsAt: '2027-01-07T12:00:00',
  credits: 10,
  impressions: 41,
  opens: 9,
  orders: 3,
  comparison: null,
};

function openBoost({ product, branch, replies, ...options } = {}) {
  jest.setSystemTime(new Date(2027, 0, 7, 10, 30));
  return renderApp('/products/tray/boost', {
    ...options,
    replies: {
      [PREVIEW]: { product: { ...TRAY, ...product }, branches: [{ ...SABO, ...branch }] },
      [STATS]: { days: [{ ...DAYS[0], impressions: 0, opens: 0 }], boosts: [] },
      ...replies,
    },
  });
}

describe('the forecast', () => {
  test.each([
    [{ best: 2, worst: 23 }, false, '2nd to 23rd'],
    [{ best: 7, worst: 7 }, false, '7th'],
    [{ best: 2, worst: null }, false, '2nd to past 100th'],
    [{ best: null, worst: null }, false, 'Past 100th'],
    [{ best: null, worst: null }, true, 'Not in the list'],
  ])('words %j, folded: %s, as "%s"', async (rankRange, folded, expected) => {
    await openBoost({ branch: { rankRange, folded } });
    expect(
      await screen.findByLabelText(`${expected} without a boost, 1st to 5th with one`),
    ).toBeOnTheScreen();
  });

  test('says when a boost would gain nothing', async () => {
    await openBoost({ branch: { gains: false } });
    expect(await screen.findByText(/would gain nothing near this branch/)).toBeOnTheScreen();
  });
});

describe('the results', () => {
  test('say so when there are none', async () => {
    await openBoost();
    expect(await screen.findByText(/^No results yet/)).toBeOnTheScreen();
  });

  test('chart the selected count', async () => {
    await openBoost({ replies: { [STATS]: { days: DAYS, boosts: [] } } });
    await press(/Opened it/, 'radio');
    expect(
      screen.getByLabelText('People who opened it, day by day: 11 in all, 9 on boosted days'),
    ).toBeOnTheScreen();
  });

  test('compare a boost with the days before it', async () => {
    const before = { impressions: 11.86, opens: 2, orders: 2 / 7 };
    const boosts = [{ ...BOOST, comparison: { baselineDays: 7, before, during: BOOST } }];
    await openBoost({ replies: { [STATS]: { days: DAYS, boosts } } });
    expect(await screen.findByText('41 a day, was 12')).toBeOnTheScreen();
    expect(screen.getByText('3 a day, was 0.3')).toBeOnTheScreen();
  });

  test('say when there is too little data to compare', async () => {
    await openBoost({ replies: { [STATS]: { days: DAYS, boosts: [BOOST] } } });
    expect(await screen.findByText(/^Too little data/)).toBeOnTheScreen();
  });

  test('that fail to load can be retried, and never read as none', async () => {
    const { script } = await openBoost({ replies: { [STATS]: undefined } });
    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.queryByText(/^No results yet/)).toBeNull();
    script[STATS] = { days: DAYS, boosts: [] };
    await press('Retry');
    expect(screen.getByText('53')).toBeOnTheScreen();
  });
});

describe('paying', () => {
  test('shows the end and the balance after', async () => {
    await openBoost({ me: { creditBalance: 45 } });
    expect(await screen.findByText('Sunday, 10:30')).toBeOnTheScreen();
    expect(screen.getByText('15 credits')).toBeOnTheScreen();
  });

  test('counts a second boost from the end of the first', async () => {
    await openBoost({
      product: { boosted: true, boostedUntil: new Date(2027, 0, 12, 9).toISOString() },
    });
    expect(await screen.findByText('Fri 15 Jan, 09:00')).toBeOnTheScreen();
  });

  test('with too few credits leads to the wallet', async () => {
    await openBoost({ replies: { 'GET /credits': page([], { balance: 40 }) } });
    await press(/^7 days/, 'radio');
    expect(screen.getByText('You have 40 of 70')).toBeOnTheScreen();
    await press('Top up');
    expect(await screen.findByText('History')).toBeOnTheScreen();
  });

  test('again after a lost reply is the same write', async () => {
    const { script, callsTo } = await openBoost();
    await press('Boost for 30 credits');
    script[SPEND] = BOUGHT;
    await press('Retry');

    const [first, second] = callsTo(SPEND);
    expect(first.body).toEqual({ kind: 'boost', productId: 'tray', days: 3 });
    expect(second).toEqual(first);
    expect(screen.getByText('Boosted until Sunday, 10:31')).toBeOnTheScreen();
  });

  test.each([
    ['charges the days on screen if the first attempt never arrived', false, [7, 1]],
    ['charges nothing more if the first attempt went through', true, [7]],
  ])('by Retry with other days %s', async (_outcome, committed, expectedDays) => {
    const { script, callsTo } = await openBoost({ me: { creditBalance: 100 } });
    await press(/^7 days/, 'radio');
    await press('Boost for 70 credits');
    Object.assign(script, { [SPEND]: BOUGHT, 'POST /writes/settle': { committed, reply: BOUGHT } });
    await press(/^1 day/, 'radio');
    await press('Retry');
    expect(callsTo(SPEND).map(({ body }) => body.days)).toEqual(expectedDays);
  });

  test('with a lost reply shows the new end once the API answers again', async () => {
    const { script } = await openBoost();
    await press('Boost for 30 credits');
    script['GET /health'] = { ok: true };
    script[PREVIEW] = { product: { ...TRAY, ...BOUGHT, boosted: true }, branches: [SABO] };
    await settle(undefined, 30_000);
    expect(screen.getByText(/^Boosted until Sunday, 10:31/)).toBeOnTheScreen();
  });

  test('is not offered for a hidden product, which says why', async () => {
    await openBoost({ product: { available: false, hiddenBecause: 'out_of_stock' } });
    expect(await screen.findByText(/out of stock/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Boost for/ })).toBeNull();
  });
});
