import assert from 'node:assert/strict';
import { test } from 'node:test';
import { product } from '@askaround/test/helpers/catalogue.js';
import { createShop, listRowNames, startSearchApi } from './support.js';

const { search, listResults, replaceCatalogue } = await startSearchApi();

const repeatTitle = (count, title) => Array.from({ length: count }, () => title);

/** Each case is `[q, expectedTitle, ...nearerProducts]`. */
function testOnlyMatch(name, cases) {
  test(name, async () => {
    for (const [q, expectedTitle, ...nearerProducts] of cases) {
      await replaceCatalogue(createShop(100, nearerProducts), createShop(900, [expectedTitle]));
      assert.deepEqual((await listResults(q)).matches, [expectedTitle], q);
    }
  });
}

testOnlyMatch('a whole word is not a prefix', [
  ['pen', 'Ballpoint pen', 'Pendant light'],
  ['car', 'Toyota Corolla car 2012', 'Wool carpet'],
  ['gas', 'Cooking gas refill', 'Head gasket'],
  ['galaxy s2', 'Samsung Galaxy S2', 'Samsung Galaxy S23'],
  ['mat', 'Yoga mat', 'Foam mattress'],
]);

testOnlyMatch('a description does not say what a listing is', [
  ['sofa', 'Three-seat sofa', product('Side table', { description: 'Looks great beside a sofa' })],
  ['microwave', 'Microwave 20 L', product('Plates', { description: 'Microwave safe' })],
]);

testOnlyMatch('a title that names something else is not a match', [
  ['iphone 15 pro', 'iPhone 15 Pro 256GB', 'Case for iPhone 15 Pro', 'iPhone 15 Pro case'],
  ['galaxy a15', 'Samsung Galaxy A15 128GB Dual SIM', 'Galaxy A15 screen protector'],
  ['mirror', 'Wall mirror', 'Dresser with mirror'],
  ['fridge', 'Haier fridge', 'Fridge guard'],
  ['sofa', 'Linen sofa', 'Sofa table'],
  ['laptop', 'HP laptop', 'Laptop bag'],
  ['chicken', 'Frozen chicken', 'Jollof rice and chicken', 'Chicken feed'],
  ['canapé', 'Canapé convertible', 'Housse de canapé'],
  ['iphone', 'iPhone 13', 'Coque iPhone 13'],
]);

testOnlyMatch('sizes and model numbers may be written in several ways', [
  ['iphone13', 'iPhone 13 128GB', 'iPhone 14 128GB'],
  ['gas 12,5 kg', 'Gas 12.5kg', 'Gas 5 kg'],
  ['tank 3000 litres', 'Tank, 3,000 litres', 'Tank, 500 litres'],
  ['galaxy s 23', 'Galaxy S23', 'Galaxy S22'],
]);

testOnlyMatch('a stop word counts inside a phrase that listings use', [
  ['IT support', 'IT support', 'Knee support'],
  ['vitamin A', 'Vitamin A capsules', 'Vitamin C tablets'],
  ['moi moi', 'Moi moi', 'Akara'],
  ['a plumber', 'Hire a plumber', 'Akara'],
]);

testOnlyMatch('"without" rules out a title that has the word', [
  ['bread without sugar', 'Plain bread', 'Sugar bread'],
  ['bread without sugar', 'Sugar-free bread', 'Bread with sugar'],
  ['pizza no onions', 'Pizza without onion', 'Onion pizza'],
  ['pain sans sucre', 'Pain complet', 'Pain au sucre'],
]);

testOnlyMatch('a sentence ends a clause', [
  ['I need a plumber. My tap is leaking.', 'Plumber call-out', 'Leaking roof sealant'],
  ['My tap is leaking! I need a plumber', 'Plumber call-out', 'Kitchen tap'],
  ['my water pump broke and I need a plumber', 'Emergency plumber', 'Water pump'],
]);

testOnlyMatch('a trade finds its activity', [
  ['plumber', 'Plumbing repairs', 'Plumbing tape'],
  ['cleaner', 'House cleaning', 'Cleaning spray'],
  ['barber', 'Haircut', 'Barber chair'],
]);

testOnlyMatch('a service keeps its object', [
  ['phone repair', 'Phone screen replacement', 'Tap repair', 'Android phone'],
  ['fix my fridge', 'Refrigerator repairs', 'Shoe repair', 'Haier fridge'],
  ['generator service', 'Generator servicing', 'Petrol generator'],
  ['réparation de vélo', 'Bicycle repair', 'City bicycle'],
]);

testOnlyMatch('spellings and synonyms count as the word, across English and French', [
  ['tyre', 'Michelin tire'],
  ['tv', 'LG television'],
  ['fridge', 'Haier refrigerator'],
  ['frigo', 'Réfrigérateur'],
  ['fridges', 'Réfrigérateur Samsung'],
  ['nappies', 'Pampers diapers, size 3'],
  ['lait en poudre', 'Powdered milk 400g', 'Fresh milk'],
  ['bread', 'Pain complet', 'Pain relief gel'],
]);

testOnlyMatch('a broader word finds a narrower one, but not the reverse', [
  ['painkiller', 'Ibuprofen 200mg'],
  ['phone', 'iPhone 13'],
  ['sandals', 'Leather sandals', 'Running shoes'],
]);

testOnlyMatch('a shared stem does not make another thing a match', [
  ['bed', 'Bunk beds', 'Cotton bedding'],
  ['organ', 'Church organ', 'Desk organizer'],
]);

test('a trade that no word list has finds its activity among services', async () => {
  await replaceCatalogue(
    createShop(100, ['Framed engraving']),
    createShop(900, ['Trophy engraving'], { categories: ['services'] }),
  );
  assert.deepEqual((await listResults('engraver')).matches, ['Trophy engraving']);
});

test('sizes, counts, containers and side dishes leave a title a match', async () => {
  for (const [q, ...titles] of [
    ['jollof', 'Jollof rice and chicken', 'Party jollof tray', 'Jollof'],
    ['paracetamol', 'Paracetamol 500mg tablets', 'Paracetamol syrup', 'Paracetamol'],
    ['eggs', 'Crate of eggs', 'Eggs, 30 pieces'],
    ['rice', 'Rice, 50 kg bag', 'Rice 50kg bag', 'Sac de riz', 'Basmati rice'],
    ['butter', 'Butter 250g Kerrygold', 'Butter unsalted', 'Peanut butter'],
    ['chicken', 'Chicken wings, 1 kg', 'Whole chicken'],
    ['gener', 'Generator'],
  ]) {
    await replaceCatalogue(createShop(100, titles, { categories: ['food'] }));
    assert.deepEqual((await listResults(q)).matches, titles);
  }
});

test('a word that titles do not use as a name is a match anywhere in the main clause', async () => {
  await replaceCatalogue(createShop(100, ['Hisense fridge', 'Remote for Hisense', 'Hisense TV']));
  assert.deepEqual(await listResults('hisense'), {
    matches: ['Hisense fridge', 'Hisense TV'],
    related: ['Remote for Hisense'],
  });
});

test('a brand after the noun changes nothing', async () => {
  const titles = ['Fridge Hisense', 'Haier fridge', 'Fridge guard'];
  await replaceCatalogue(createShop(100, titles));
  assert.deepEqual((await listResults('fridge')).matches, ['Fridge Hisense', 'Haier fridge']);
});

test('the description and the seller supply the other words', async () => {
  await replaceCatalogue(
    createShop(100, ['Plain jollof']),
    createShop(900, [product('Jollof', { description: 'Smoky' })], { name: 'Blue Ember' }),
  );
  for (const q of ['ember smoky jollof', 'jollof ember']) {
    assert.deepEqual((await listResults(q)).matches, ['Jollof']);
  }
});

test('a word that many titles have is only related when a description supplies it', async () => {
  await replaceCatalogue(
    createShop(100, [product('Bar stool', { description: 'Suits any office' })]),
    createShop(900, ['Office stool', ...repeatTitle(10, 'Office desk')]),
  );
  assert.deepEqual(await listResults('office stool'), {
    matches: ['Office stool'],
    related: ['Bar stool'],
  });
});

test('related rows go from the closest in meaning to the loosest', async () => {
  await replaceCatalogue(
    createShop(100, ['Linen sofa', 'Red leather jacket']),
    createShop(200, ['Red sofa']),
    createShop(300, [product('Red leather pouf', { description: 'Goes with any sofa' })]),
    createShop(400, ['Cover for red leather sofa']),
    createShop(900, ['Red leather sofa']),
  );
  assert.deepEqual(await listResults('red leather sofa'), {
    matches: ['Red leather sofa'],
    related: ['Cover for red leather sofa', 'Red leather pouf', 'Red sofa', 'Linen sofa'],
  });
});

test('a boost never lifts a related row among the matches', async () => {
  await replaceCatalogue(
    createShop(100, [product('Sofa table', { boosted: true })]),
    createShop(900, ['Linen sofa']),
  );
  assert.deepEqual(await listResults('sofa'), { matches: ['Linen sofa'], related: ['Sofa table'] });
});

test('a match out of range is offered beside the related rows in range', async () => {
  await replaceCatalogue(createShop(100, ['Pine desk']), createShop(30_500, ['Oak desk']));
  const page = await search('oak desk');
  assert.deepEqual(
    [listRowNames(page), page.searchedFor, page.wider],
    [['Pine desk'], 'desk', { distanceM: 30_500, radiusKm: 31 }],
  );
});

test('a search that finds nothing else falls back to titles that have the thing', async () => {
  await replaceCatalogue(createShop(100, ['Air conditioner servicing', 'Cooling pad']));
  assert.deepEqual(await listResults('my AC is not cooling'), {
    matches: [],
    related: ['Air conditioner servicing'],
  });
});
