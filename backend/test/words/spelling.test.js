import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadShops } from '@askaround/test/helpers/catalogue.js';
import { createShop, listRowNames, startSearchApi } from './support.js';

const { api, search, replaceCatalogue } = await startSearchApi();

const TITLES = `Water pump, Generator, Café table, Wi-Fi router, WiFi camera, Men's shoes,
  Emergency plumber, 中古自転車, دَرَّاجة جديدة, Детский велосипед, จักรยานมือสอง, 중고자전거, साइकिल,
  Boxed kettle 50% off (new), Łódź poster, Fußball, Smørrebrød, AA batteries, Kitchen knife,
  Women’s watches, Gâteaux d'anniversaire, Thé vert, Savon vert, Huile d’olive, Cement 50kg,
  Linen sofa, Storage ottoman, Red leather jacket, Nightstand, Bar stools, Trash can, Black bed,
  Hot pot, Touch lamp, Table basse, Guitare basse, Phone charger,
  PlayStation 5, iPhone13, Bus hire, Lekki flat`.split(/,\s+/);

const loadTitles = () =>
  replaceCatalogue(createShop(100, TITLES), createShop(200, ['Jollof'], { name: 'Ember' }));

/** Each case is `[q, expectedTitles, expectedSearchedFor]`. */
function testFirstPage(name, cases) {
  test(name, async () => {
    await loadTitles();
    for (const [q, titles, searchedFor = null] of cases) {
      const page = await search(q);
      assert.deepEqual(
        [q, listRowNames(page), page.searchedFor],
        [q, [titles].flat(), searchedFor],
      );
    }
  });
}

testFirstPage('case, accents and special letters make no difference', [
  ['CAFE', 'Café table'],
  ['lodz', 'Łódź poster'],
  ['fussball', 'Fußball'],
  ['smorrebrod', 'Smørrebrød'],
  ['ＰＵＭＰ', 'Water pump'],
]);

testFirstPage('singular and plural find each other', [
  ['pumps', 'Water pump'],
  ['battery', 'AA batteries'],
  ['knives', 'Kitchen knife'],
  ['watch woman', 'Women’s watches'],
  ['gateau anniversaires', "Gâteaux d'anniversaire"],
]);

testFirstPage('the last word is a prefix, and only the last', [
  ['gener', 'Generator'],
  ['batteri', 'AA batteries'],
  ['water p', 'Water pump'],
  ['so', 'Linen sofa'],
  ['wi-fi rou', 'Wi-Fi router'],
  ['wat pump', 'Water pump', 'pump'],
]);

testFirstPage('hyphens, apostrophes and spaces may differ', [
  ['wifi router', 'Wi-Fi router'],
  ['wi fi router', 'Wi-Fi router'],
  ['wi‑fi camera', 'WiFi camera'],
  ['wi fi camera', 'WiFi camera'],
  ['water-pump', 'Water pump'],
  ['mens shoes', "Men's shoes"],
  ['men’s shoe', "Men's shoes"],
  ["l'huile olive", 'Huile d’olive'],
  ['50 kg cement', 'Cement 50kg'],
  ['night stand', 'Nightstand', 'nightstand'],
  ['playstation5', 'PlayStation 5', 'playstation 5'],
  ['iphone 13', 'iPhone13'],
  ['barstool', 'Bar stools', 'bar stool'],
]);

testFirstPage('every script is found', [
  ['自転車', '中古自転車'],
  ['車', '中古自転車'],
  ['دراجه', 'دَرَّاجة جديدة'],
  ['الدراجات', 'دَرَّاجة جديدة'],
  ['ВЕЛОСИПЕДЫ', 'Детский велосипед'],
  ['จักรยาน', 'จักรยานมือสอง'],
  ['자전거', '중고자전거'],
  ['साइकिल', 'साइकिल'],
]);

testFirstPage('filler is dropped without a word', [
  ['I need a plumber near me today', 'Emergency plumber'],
  ['Hello, where can I buy a generator close to me please?', 'Generator'],
  ['hire a plumber', 'Emergency plumber'],
  ['looking for a trash can', 'Trash can'],
  ['Je cherche du savon près de chez moi, s’il vous plaît', 'Savon vert'],
  ['thé vert', 'Thé vert'],
]);

testFirstPage('punctuation is never query syntax', [
  ['50% off (new) & "boxed"', 'Boxed kettle 50% off (new)'],
  [`!pump:* | 'water' \\ <->`, 'Water pump'],
]);

testFirstPage('small typos in unknown words of five letters or more are corrected', [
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

testFirstPage('dropping words keeps the thing, and as much else as matches with it', [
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
  ['une guitare basse rouge', 'Guitare basse', 'guitare'],
  ['generator elepaq', 'Generator', 'generator'],
  ['sofa ember', 'Linen sofa', 'sofa'],
]);

testFirstPage('"in" does not start a location name in a compound, a size or a request', [
  ['plug in kettle', 'Boxed kettle 50% off (new)', 'kettle'],
  ['48 in sofa', 'Linen sofa', 'sofa'],
  ['interested in generators', 'Generator'],
]);

test('nothing but filler or punctuation shows everything', async () => {
  await replaceCatalogue(createShop(100, ['Kettle', 'Sofa']));
  for (const q of ['I need something near me', '?! …', 'please', 'something']) {
    const page = await search(q);
    assert.deepEqual([listRowNames(page), page.searchedFor], [['Kettle', 'Sofa'], null], q);
  }
});

test('a real word is not corrected, and the empty page says where it is', async () => {
  await replaceCatalogue(createShop(100, ['Batter']), createShop(30_500, ['Butter']));
  for (const q of ['butter', 'buttter']) {
    const { items, wider } = await search(q);
    assert.deepEqual([items, wider], [[], { distanceM: 30_500, radiusKm: 31 }]);
  }
});

test('a typo that a seller made too is corrected only if that seller is out of range', async () => {
  const blenders = Array.from({ length: 25 }, () => 'Blender');
  await replaceCatalogue(createShop(100, blenders), createShop(30_500, ['Blnder']));
  assert.equal((await search('blnder')).searchedFor, 'blender');
  assert.deepEqual(listRowNames(await search('blnder', { radiusKm: 31 })), ['Blnder']);
});

test('a typo or half a word reaches the synonyms of a word that no listing has', async () => {
  await replaceCatalogue(createShop(100, ['Haier refrigerator']));
  for (const q of ['firdge', 'frid']) {
    assert.deepEqual(listRowNames(await search(q)), ['Haier refrigerator'], q);
  }
});

test('later pages keep the words that page one settled on', async () => {
  await replaceCatalogue(createShop(100, ['Mango 1', 'Mango 2']));
  const { nextCursor } = await search('ripe mangoo', { limit: 1 });
  await loadShops(api, createShop(900, ['Ripe mangoo']));
  const page = await search('ripe mangoo', { limit: 1, cursor: nextCursor });
  assert.deepEqual([listRowNames(page), page.searchedFor], [['Mango 2'], 'mango']);
});
