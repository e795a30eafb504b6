import { at, BOOSTED, item } from './builders.js';

export const food = [
  {
    name: 'Ember Kitchen',
    description: 'Party trays, soups and grills, cooked fresh each morning.',
    ownerEmail: 'owner@example.test',
    verified: true,
    hours: 'Daily 9:00–22:00',
    branches: [
      at('Sabo branch', 1240, 45, '14 Sabo Road, Ikeja'),
      at('Harbour branch', 9000, 170, '3 Harbour Close, Surulere'),
      {
        ...at('Airport branch', 4600, 235, 'Shop 6, Airport Road, Mafoluku'),
        hours: 'Open 24 hours',
      },
    ],
    products: [
      item('Party jollof tray', 18_500, 'tray', 'Smoky rice and chicken for eight.', BOOSTED),
      item('Egusi soup and pounded yam', 3800, 'pot', 'With goat meat and bitter leaf.'),
      item('Peppered chicken skewers', 2500, 'skewers', 'Three sticks, hot or mild.'),
      item('Small chops platter', 9500, null, 'Puff-puff, samosas and rolls.', { stock: 12 }),
      item('Grilled croaker', 7200, 'fish', 'Whole, with plantain.', { only: ['Harbour branch'] }),
      item('Chilled zobo', 800, 'drink', 'Hibiscus, ginger and pineapple. 50 cl.'),
      item('Moi moi', 700, null, 'Steamed in leaves, with egg.', { stock: 0 }),
    ],
  },
  {
    name: 'Pot & Ladle',
    description: 'A family canteen with quick lunches to eat in or take away.',
    hours: 'Mon–Sat 7:30–18:00',
    branches: [at('Market Road', 80, 225, '22 Market Road, Ikeja')],
    products: [
      item('Jollof rice and chicken', 2800, 'bowl', 'With fried plantain and coleslaw.'),
      item('Beans and plantain', 1600, null, 'Soft honey beans in pepper sauce.'),
      item('Amala and ewedu', 2200, 'pot', 'With gbegiri and two pieces of beef.'),
    ],
  },
  {
    name: 'Lagoon Grill',
    description: 'Fish and prawns from the morning boats, grilled over charcoal.',
    verified: true,
    hours: 'Tue–Sun 12:00–23:00',
    branches: [
      at('Waterside branch', 1930, 290, '5 Waterside Avenue, Ikeja'),
      at('Yaba branch', 10_800, 163, '41 Commercial Road, Yaba'),
    ],
    products: [
      item('Seafood jollof rice', 4500, 'fish', 'Prawns, calamari and flaked croaker.'),
      item('Jollof rice and tilapia', 5200, 'bowl', 'A whole grilled fish on the side.'),
      item('Prawn jollof rice', 4800, 'tray', 'Six tiger prawns in garlic butter.'),
      item('Coconut jollof rice', 3400, 'bowl', 'Cooked in fresh coconut milk.'),
      item('Jollof rice and snails', 6000, null, 'With three peppered snails.'),
      item('Native jollof rice', 3600, 'pot', 'Palm oil, smoked fish and scent leaf.'),
      item('Family jollof bucket', 14_000, 'tray', 'Rice and fish for five.'),
      item('Catfish pepper soup', 5500, 'pot', 'Choose your fish from the tank.'),
    ],
  },
  {
    name: 'Green Spoon',
    description: 'Plant-based bowls, salads and cold-pressed juice.',
    hours: 'Mon–Sat 8:00–20:00',
    branches: [at('College Road', 3420, 135, '9 College Road, Maryland')],
    products: [
      item('Vegan jollof bowl', 3200, 'salad', 'Brown rice, tofu and greens.', BOOSTED),
      item('Avocado garden salad', 2900, 'salad', 'With a lime and ginger dressing.'),
      item('Watermelon juice', 1500, 'drink', 'Pressed to order, with no sugar.'),
    ],
  },
  {
    name: 'Firewood Corner',
    description: 'Cooked outdoors in iron pots, the old way.',
    hours: 'Open 24 hours',
    branches: [at('Bus Park', 2130, 174, 'Stall 4, Bus Park, Ikeja')],
    products: [
      item('Smoky jollof rice', 2200, 'pot', 'From the bottom of the pot, with beef.'),
      item('Roast yam and pepper sauce', 1200, null, 'Add smoked fish at the stall.'),
    ],
  },
  {
    name: 'Mama Tolu’s Buka',
    description: 'Home cooking in the food court since 2009.',
    branches: [at('Food Court', 3650, 318, 'Unit 2, Food Court, Agege')],
    products: [
      item('Jollof rice and turkey', 3500, 'bowl', 'A full wing, fried and peppered.'),
      item('Ofada rice and ayamase', 3000, 'salad', 'Served in leaves, with a boiled egg.'),
    ],
  },
  {
    name: 'Arewa Suya Spot',
    description: 'Suya and kilishi with our own groundnut spice.',
    hours: 'Daily 16:00–04:00',
    branches: [
      at('Food Court', 3680, 319, 'Unit 7, Food Court, Agege'),
      at('Roundabout stand', 900, 110, 'Allen Roundabout, Ikeja'),
    ],
    products: [
      item('Beef suya', 2000, 'skewers', 'With onion, tomato and extra spice.'),
      item('Suya jollof rice', 3100, 'bowl', 'Topped with sliced beef.', { only: ['Food Court'] }),
      item('Kilishi, 200 g', 4500, null, 'Sun-dried and sealed for travel.', { stock: 30 }),
    ],
  },
  {
    name: 'Lunchbox Express',
    description: 'Packed office lunches, ready in five minutes.',
    verified: true,
    hours: 'Mon–Fri 8:00–17:00',
    branches: [
      at('Food Court', 3700, 317, 'Unit 11, Food Court, Agege'),
      at('Ketu branch', 5200, 95, '88 Ikorodu Road, Ketu'),
      at('Gbagada branch', 6900, 140, '17 Diya Street, Gbagada'),
      at('Marina branch', 17_300, 166, '30 Broad Street, Lagos Island'),
    ],
    products: [
      item('Jollof rice lunch pack', 2600, 'tray', 'With chicken and a bottle of water.'),
      item('Chicken shawarma', 3000, null, 'Double sausage, wrapped to go.'),
    ],
  },
  {
    name: 'Golden Crust Bakery',
    description: 'Bread from five in the morning, cakes to order, and a small hot counter.',
    hours: 'Daily 6:00–20:00',
    branches: [at('Ojodu', 4350, 41, '27 Grammar School Road, Ojodu')],
    products: [
      item('Agege bread, family loaf', 1400, 'bread', 'Soft, stretchy and still warm.'),
      item('Birthday cake, 8 inch', 22_000, 'cake', 'Vanilla or red velvet. Order a day ahead.'),
      item('Basmati jollof rice', 3000, 'bowl', 'From the hot counter, after noon.'),
    ],
  },
];
