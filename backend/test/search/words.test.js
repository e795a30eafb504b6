import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestApi } from '@askaround/test/helpers/api.js';
import { loadShops, product, shop } from '@askaround/test/helpers/catalogue.js';
import { openTown, readPages, times, titlesOf } from './pages.js';

const api = await startTestApi();
after(api.close);
const buyer = await api.signIn();
const town = (shops) => openTown(api, buyer, shops);

const TITLES = `Water pump, Generator, Café table, Wi-Fi router, WiFi camera, Men's shoes,
  Emergency plumber, 中古自転車, دَرَّاجة جديدة, Детский велосипед, จักรยานมือสอง, 중고자전거, साइकिल,
  Boxed kettle 50% off (new), Łódź poster, Fußball, Smørrebrød, AA batteries, Kitchen knife,
  Women’s watches, Gâteaux d'anniversaire, Thé vert, Savon vert, Huile d’olive, Cement 50kg,
  Linen sofa, Storage ottoman, Red leather jacket, Nightstand, Bar stools, Trash can, Black bed,
  Hot pot, Touch lamp, Table basse, Guitare basse, Phone charger,
  PlayStation 5, iPhone13, Bus hire, Lekki flat`.split(/,\s+/);

const { search } = await town([
  ['Mart', { products: TITLES }],
  [
    'Blue Ember',
    { branches: [200], products: [product('Jollof', { description: 'Smoky' }), 'Bunk bed'] },
  ],
]);

function finds(name, cases) {
  test(name, async () => {
    for (const [q, titles, searchedFor = null] of cases) {
      const page = await search({ q });
      assert.deepEqual([q, titlesOf(page), page.searchedFor], [q, [titles].flat(), searchedFor]);
    }
  });
}

finds('words match the title, the description and the seller’s name together', [
  ['ember smoky jollof', 'Jollof'],
]);

finds('case, accents and special letters make no difference', [
  ['CAFE', 'Café table'],
  ['lodz', 'Łódź poster'],
  ['fussball', 'Fußball'],
  ['smorrebrod', 'Smørrebrød'],
  ['ＰＵＭＰ', 'Water pump'],
]);

finds('singular and plural find each other', [
  ['pumps', 'Water pump'],
  ['battery', 'AA batteries'],
  ['knives', 'Kitchen knife'],
  ['watch woman', 'Women’s watches'],
  ['gateau anniversaires', "Gâteaux d'anniversaire"],
]);

finds('the last word is a prefix, and only the last', [
  ['gener', 'Generator'],
  ['batteri', 'AA batteries'],
  ['water p', 'Water pump'],
  ['so', 'Linen sofa'],
  ['wi-fi rou', 'Wi-Fi router'],
  ['wat pump', 'Water pump', 'pump'],
]);

finds('hyphens, apostrophes and spaces may differ', [
  ['wifi router', 'Wi-Fi router'],
  ['wi fi router', 'Wi-Fi router'],
  ['wi‑fi camera', 'WiFi camera'],
  ['wi fi camera', 'WiFi camera', 'wifi camera'],
  ['water-pump', 'Water pump'],
  ['mens shoes', "Men's shoes"],
  ['men’s shoe', "Men's shoes"],
  ["l'huile olive", 'Huile d’olive'],
  ['50 kg cement', 'Cement 50kg'],
  ['night stand', 'Nightstand', 'nightstand'],
  ['playstation5', 'PlayStation 5', 'playstation 5'],
  ['iphone 13', 'iPhone13', 'iphone13'],
  ['barstool', 'Bar stools', 'bar stool'],
]);

finds('every script is found', [
  ['自転車', '中古自転車'],
  ['車', '中古自転車'],
  ['دراجه', 'دَرَّاجة جديدة'],
  ['الدراجات', 'دَرَّاجة جديدة'],
  ['ВЕЛОСИПЕДЫ', 'Детский велосипед'],
  ['จักรยาน', 'จักรยานมือสอง'],
  ['자전거', '중고자전거'],
  ['साइकिल', 'साइकिल'],
]);

finds('filler is dropped without a word', [
  ['I need a plumber near me today', 'Emergency plumber'],
  ['Hello, where can I buy a generator close to me please?', 'Generator'],
  ['hire a plumber', 'Emergency plumber'],
  ['looking for a trash can', 'Trash can'],
  ['Je cherche du savon près de chez moi, s’il vous plaît', 'Savon vert'],
  ['thé vert', 'Thé vert'],
]);

finds('punctuation is never query syntax', [
  ['50% off (new) & "boxed"', 'Boxed kettle 50% off (new)'],
  [`!pump:* | 'water' \\ <->`, 'Water pump'],
]);

finds('small typos in unknown words of five letters or more are corrected', [
  ['genrator', 'Generator', 'generator'],
  ['jenerater', 'Generator', 'generator'],
  ['wtaer pump', 'Water pump', 'water pump'],
  ['plumberr', 'Emergency plumber', 'plumber'],
  ['fhone chager', 'Phone charger', 'phone charger'],
  ['soffa', 'Linen sofa', 'sofa'],
  ['ruoters', 'Wi-Fi router', 'router'],
  ['велосепед', 'Детский велосипед', 'велосипед'],
  ['pimp', []],
  ['xylophone', []],
]);

finds('dropping words keeps the thing, and as much else as matches with it', [
  ['sofa with ottoman', 'Linen sofa', 'sofa'],
  ['sofa with storage ottoman', 'Linen sofa', 'sofa'],
  ['red leather linen sofa', 'Linen sofa', 'linen sofa'],
  ['nightstand red', 'Nightstand', 'nightstand'],
  ['red leather unicorn', []],
  ['small red', 'Red leather jacket', 'red'],
  ['leather for a sofa', 'Red leather jacket', 'leather'],
  ['leather and wood sofa', 'Linen sofa', 'sofa'],
  ['sofa wi', 'Linen sofa', 'sofa'],
  ['my water pump broke and I need a plumber', 'Emergency plumber', 'plumber'],
  ['silent genrator for my cafe', 'Generator', 'generator'],
  ['une guitare table basse', 'Guitare basse', 'guitare basse'],
  ['sofa ember', 'Linen sofa', 'sofa'],
]);

finds('dropping words keeps none that matches only by chance', [
  ['blue velvet bed', ['Black bed', 'Bunk bed'], 'bed'],
  ['linen couch', 'Linen sofa', 'linen'],
]);

finds('a location name alone matches nothing when the item is absent', [
  ['dentist in lekki', []],
  ['dentist near Lekki', []],
  ['un dentiste à Lekki', []],
]);

finds('a location name is kept when it matches together with the item', [
  ['flat in lekki', 'Lekki flat'],
  ['furnished flat in lekki', 'Lekki flat', 'flat lekki'],
]);

finds('"in" does not start a location name in a compound, a size or a request', [
  ['plug in kettle', 'Boxed kettle 50% off (new)', 'kettle'],
  ['48 in sofa', 'Linen sofa', 'sofa'],
  ['interested in generators', 'Generator'],
]);

test('nothing but filler or punctuation shows everything', async () => {
  for (const q of ['I need something near me', '?! …', 'please']) {
    const pages = await readPages(search, { q });
    assert.deepEqual(
      [pages.flatMap(titlesOf).length, pages[0].searchedFor],
      [TITLES.length + 2, null],
    );
  }
});

test('a real word is not corrected, and the empty page says where it is', async () => {
  const nearby = await town([
    ['Near', { products: ['Batter'] }],
    ['Far', { branches: [30_500], products: ['Butter'] }],
  ]);
  for (const q of ['butter', 'buttter', 'butter with herbs']) {
    const { items, wider } = await nearby.search({ q });
    assert.deepEqual([items, wider], [[], { distanceM: 30_500, radiusKm: 31 }]);
  }
});

test('a typo is corrected to what is in range, even if a distant seller made it too', async () => {
  await town([['Elsewhere', { products: [...times(40, () => 'Blinder'), 'Blnder'] }]]);
  const nearby = await town([['Here', { products: times(25, () => 'Blender') }]]);
  assert.equal((await nearby.search({ q: 'blnder' })).searchedFor, 'blender');
});

test('words that thousands of listings have are dropped by the same rule', async () => {
  const nearby = await town([
    ['Depot', { products: times(4100, (index) => (index % 2 ? 'Oak desk' : 'Pine desk')) }],
    ['Joiner', { branches: [20_000], products: ['Carved oak desk', 'Carved pine oak chest'] }],
  ]);
  assert.equal((await nearby.search({ q: 'carved pine oak desk' })).searchedFor, 'carved oak desk');
  assert.equal(
    (await nearby.search({ q: 'carved pine oak desk', radiusKm: 5 })).searchedFor,
    'oak desk',
  );
  assert.equal((await search({ q: 'desk with lamp' })).searchedFor, 'lamp');
});

test('a word is found as it goes from rare to common and back', async () => {
  const nearby = await town([['Shop', { products: ['Teak tray'] }]]);
  const read = async () => titlesOf(await nearby.search({ q: 'teak', perSeller: 1 }));
  assert.deepEqual(await read(), ['Teak tray']);

  const products = times(300, () => 'Teak plank');
  const [yard] = await loadShops(
    api,
    shop('Yard', { from: nearby.from, branches: [900], products }),
  );
  assert.deepEqual(await read(), ['Teak tray', 'Teak plank']);

  await api.db.rows('DELETE FROM businesses WHERE id = $1', [yard.id]);
  assert.deepEqual(await read(), ['Teak tray']);
});

test('later pages keep the words that page one settled on', async () => {
  const nearby = await town([['Shop', { products: ['Mango 1', 'Mango 2'] }]]);
  const pages = await readPages(nearby.search, { q: 'ripe mangoo', limit: 1 }, async () => {
    await loadShops(
      api,
      shop('New', { from: nearby.from, branches: [900], products: ['Ripe mangoo'] }),
    );
  });
  assert.deepEqual(
    pages.map((page) => [...titlesOf(page), page.searchedFor]),
    [
      ['Mango 1', 'mango'],
      ['Mango 2', 'mango'],
    ],
  );
});
