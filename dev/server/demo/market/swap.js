import { at, BOOSTED, item } from './builders.js';

export const swap = [
  {
    name: 'Trade-Up Gadgets',
    description: 'Bring your old device, add the difference and leave with a newer one.',
    verified: true,
    branches: [
      at('Computer Village', 1520, 238, '20 Medical Road, Ikeja'),
      at('Festac branch', 16_500, 207, '2nd Avenue, Festac Town'),
    ],
    products: [
      item('Phone swap', 45_000, 'phone', 'The usual top-up for a model two years newer.'),
      item('Laptop swap', 90_000, 'laptop', 'We wipe your old disk while you watch.'),
    ],
  },
  {
    name: 'Second Story Book Swap',
    description: 'Leave a book, take a book.',
    hours: 'Wed–Sun 11:00–18:00',
    branches: [at('Adeniyi Jones', 1150, 335, '44 Adeniyi Jones Avenue, Ikeja')],
    products: [
      item('Novel for a novel', 500, 'books', 'Any paperback in good condition.'),
      item('School textbook exchange', 1000, null, 'Last year’s class for this year’s.'),
    ],
  },
  {
    name: 'Little Outgrown',
    description: 'Swap what your children no longer fit.',
    branches: [at('Omole', 3850, 15, '6 Playground Close, Omole')],
    products: [
      item('Children’s clothes, bag for bag', 2000, 'shirt', 'Washed and sorted by age.'),
      item('Bicycle, next size up', 12_000, 'bicycle', 'Trade in the smaller one.', BOOSTED),
    ],
  },
  {
    name: 'Round Again Furniture',
    description: 'Restored furniture, with yours taken in part exchange.',
    branches: [at('Shomolu', 7400, 160, '58 Bajulaiye Road, Shomolu')],
    products: [item('Sofa exchange', 70_000, 'sofa', 'Newly covered. We collect your old one.')],
  },
];
