import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { aiStandIn } from '@askaround/dev-server/standIns/ai.js';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { assertApiError } from '@askaround/test/helpers/client.js';
import { newTown, untilScored } from '@askaround/test/helpers/demand.js';
import { jpeg } from '@askaround/test/helpers/pictures.js';

const ai = {};
const api = await startTestApi({ ai });
after(api.close);
beforeEach(() => Object.assign(ai, aiStandIn));
const buyer = await api.signIn();

async function scoresFor(town, sellers, given) {
  const { id } = await untilScored(api, await town.ask(buyer, given));
  return Promise.all(sellers.map(async (seller) => (await seller.get(`/requests/${id}`)).score));
}

function recordEmbedding() {
  const texts = [];
  ai.embed = (batch) => (texts.push(...batch), aiStandIn.embed(batch));
  return texts;
}

test('a match is a cosine of 0.55 or more, whatever the words', async () => {
  const cosines = {
    'Somewhere to sit': 1,
    Sofa: 0.9,
    Stool: 0.55,
    Lamp: 0.549,
    'Oak. Chairs': 0.7,
  };
  ai.embeddingModel = 'furniture';
  ai.embed = async (texts) =>
    texts.map((text) => cosines[text] ?? 0).map((x) => [3 * x, 3 * Math.sqrt(1 - x * x)]);
  const town = newTown(api);
  const sellers = [
    await town.seller('A', { products: ['Stool', 'Sofa'] }),
    await town.seller('B', { products: ['Stool'] }),
    await town.seller('C', { products: ['Lamp'] }),
    await town.seller('Oak', { description: 'Chairs', products: [] }),
    await town.seller('D', {
      categories: ['food', 'bulk'],
      products: [{ stock: 0 }, { active: false }, { category: 'bulk' }].map((hidden) =>
        product('Sofa', hidden),
      ),
    }),
  ];
  const scores = await scoresFor(town, sellers, { text: 'Somewhere to sit' });
  assert.deepEqual(scores, [0.9, 0.55, 0, 0.7, 0]);
});

test('a text is embedded once, and again when it or the model changes', async () => {
  const embedded = recordEmbedding();
  const town = newTown(api);
  const seller = await town.seller('Grill', { products: ['Peppered snails'] });
  const match = async () => (await scoresFor(town, [seller], { text: 'Grilled catfish' }))[0];

  assert.deepEqual([await match(), await match()], [0, 0]);
  assert.deepEqual(embedded.splice(0).sort(), ['Grill', 'Grilled catfish', 'Peppered snails']);

  await seller.patch(`/products/${seller.business.products[0].id}`, { title: 'Catfish, grilled' });
  assert.equal(await match(), 1);
  assert.deepEqual(embedded.splice(0), ['Catfish, grilled']);

  ai.embeddingModel = 'newer';
  await match();
  assert.equal(embedded.length, 3);
});

test('large shops neither hide a small one nor make the work unbounded', async () => {
  const embedded = recordEmbedding();
  const town = newTown(api);
  const many = (title) => Array.from({ length: 2500 }, (_, index) => `${title} x${index}`);
  const sellers = [
    await town.seller('Giant', { products: [...many('Biscuit'), 'Ofada stew'] }),
    await town.seller('Stews', { products: many('Ofada stew') }),
    await town.seller('Stall', { branches: [9000], products: ['Stew, ofada'] }),
  ];
  const [giant, , stall] = await scoresFor(town, sellers, { text: 'Ofada stew' });
  assert.deepEqual([giant, stall], [1, 1]);
  assert.ok(embedded.length <= 2001, `${embedded.length} texts were embedded`);
});

test('word matches are found behind more sellers than the AI is asked about', async () => {
  const town = newTown(api);
  const crowd = () => shop('Kiosk', { from: town.centre, products: ['Chilled zobo'] });
  await loadShops(api, Array.from({ length: 2001 }, crowd));
  const products = ['Chilled zobo', 'Bottled kunu'];
  const farthest = await town.seller('Stall', { branches: [9000], products });
  const scoreFor = async (text) => (await scoresFor(town, [farthest], { text }))[0];

  assert.deepEqual([await scoreFor('Bottled kunu'), await scoreFor('Chilled zobo')], [1, 0.55]);
  ai.embed = undefined;
  assert.deepEqual([await scoreFor('Bottled kunu'), await scoreFor('Chilled zobo')], [1, 1]);
});

const BROKEN = {
  'is absent': undefined,
  fails: () => Promise.reject(new Error('down')),
  'never answers': () => new Promise(() => {}),
  'answers with too few vectors': async () => [],
  'answers with NaN': async (texts) => texts.map(() => [NaN, 1]),
  'answers with zeros': async (texts) => texts.map(() => [0, 0]),
  'answers with vectors of any size': async (texts) =>
    texts.map((text) => Array(text.length).fill(1)),
};

for (const [fault, embed] of Object.entries(BROKEN)) {
  test(`when the AI ${fault}, the request is matched by its words`, async () => {
    Object.assign(ai, { embed, embeddingModel: fault });
    const town = newTown(api);
    const sellers = [
      await town.seller('Fixwell', { products: ['Water pumps'] }),
      await town.seller('Spring', { products: ['Bottled water'] }),
      await town.seller('Garage', { products: ['Tyre pump'] }),
    ];
    const text = 'I need a water pump near me today';
    assert.deepEqual(await scoresFor(town, sellers, { text }), [1, 0, 0.55]);
  });
}

for (const [side, faultyCallIndex] of Object.entries({ request: 0, listings: 1 })) {
  test(`one reply of the wrong dimension for the ${side} spoils only that request`, async (t) => {
    const embed = t.mock.fn(async (texts) => texts.map(() => [1, 0, 0]));
    embed.mock.mockImplementationOnce(async (texts) => texts.map(() => [1, 0]), faultyCallIndex);
    Object.assign(ai, { embed, embeddingModel: `faulty ${side}` });
    const town = newTown(api);
    const sellers = [await town.seller('Oak', { products: ['Sofa'] })];
    const request = { text: 'Somewhere to sit' };
    assert.deepEqual(await scoresFor(town, sellers, request), [0]);
    assert.deepEqual(await scoresFor(town, sellers, request), [1]);
  });
}

for (const [text, title] of [
  ['I am looking for: tractor', 'Farm tractor'],
  ['Je cherche : tracteur', 'Tracteur agricole'],
]) {
  test(`without an AI, “${text}” matches a seller of “${title}”`, async () => {
    ai.embed = undefined;
    const town = newTown(api);
    const sellers = [await town.seller('Ada', { products: [title] }), await town.seller('Bola')];
    const [fitting, unrelated] = await scoresFor(town, sellers, { text });
    assert.deepEqual([fitting >= 0.55, unrelated], [true, 0]);
  });
}

test('acceptance 7: a photo is described in words and given a category', async () => {
  const { url: photoUrl } = await buyer.upload('request', await jpeg());
  const describe = (client = buyer) => client.post('/photo-description', { photoUrl });
  assert.deepEqual(await describe(), { text: 'White running shoes', category: 'stuffs' });
  await assertApiError(describe(await api.signIn()), 'not_your_upload');

  const nonsense = async () => ({ text: '', category: 'footwear' });
  for (ai.describePhoto of [undefined, BROKEN.fails, nonsense]) {
    assert.equal((await assertApiError(describe(), 'ai_unavailable')).status, 503);
  }
});
