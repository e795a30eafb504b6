import { at, BOOSTED, item } from './builders.js';

export const bulk = [
  {
    name: 'Harvest Depot',
    description: 'Grains and oil by the bag, for caterers and shops.',
    verified: true,
    hours: 'Mon–Sat 6:30–17:00',
    branches: [
      at('Ikeja store', 2300, 275, '2 Warehouse Lane, Ikeja'),
      at('Mile 12 store', 5300, 84, 'Block C, Mile 12 Market'),
      at('Mushin store', 7900, 180, '66 Agege Motor Road, Mushin'),
    ],
    products: [
      item('Long-grain rice, 50 kg', 78_000, 'sack', 'Parboiled and free of stones.', BOOSTED),
      item('Honey beans, 50 kg', 96_000, 'sack', 'This season’s crop.'),
      item('Palm oil, 25 litres', 52_000, 'can', 'Pressed in Ondo.', { stock: 40 }),
      item('Tomatoes, large basket', 38_000, null, 'In at dawn.', { only: ['Mile 12 store'] }),
    ],
  },
  {
    name: 'Solid Base Supplies',
    description: 'Building materials, delivered to your site.',
    verified: true,
    branches: [at('Oregun yard', 2800, 70, '25 Billings Way, Oregun')],
    products: [
      item('Cement, 20 bags', 190_000, 'sack', '50 kg bags, grade 42.5.'),
      item('Hollow blocks, 500 pieces', 325_000, 'boxes', 'Nine inch, fully cured.'),
      item('Emulsion paint, 10 drums', 240_000, 'can', 'Twenty litres each, any shade.'),
    ],
  },
  {
    name: 'PackRight',
    description: 'Cartons, bags and food packs at trade prices.',
    branches: [at('Acme Road', 2250, 330, '14 Acme Road, Ogba')],
    products: [
      item('Shipping cartons, 100 pieces', 42_000, 'boxes', 'Double wall, 45 × 30 × 30 cm.'),
      item('Takeaway packs, 500 pieces', 55_000, null, 'With lids. Safe in a microwave.'),
    ],
  },
  {
    name: 'Clearspring Water',
    description: 'Table water for offices and events.',
    hours: 'Open 24 hours',
    branches: [at('Isheri plant', 6400, 35, '1 Spring Road, Isheri')],
    products: [
      item('Bottled water, 50 packs', 85_000, 'boxes', 'Twelve 75 cl bottles in each.'),
      item('Dispenser refills, 20 jars', 26_000, 'can', 'We collect the empty jars.'),
    ],
  },
  {
    name: 'Loom Traders',
    description: 'Plain clothing by the bale, ready for printing.',
    branches: [at('Oshodi', 5250, 190, 'Line 4, Oshodi Market')],
    products: [item('Plain T-shirts, 100 pieces', 230_000, 'shirt', 'Mixed sizes, one colour.')],
  },
];
