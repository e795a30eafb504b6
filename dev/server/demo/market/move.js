import { at, BOOSTED, item } from './builders.js';

export const move = [
  {
    name: 'Swift Dispatch',
    description: 'Riders for parcels and papers, across the mainland and the island.',
    verified: true,
    hours: 'Daily 7:00–20:00',
    branches: [
      at('Ikeja hub', 540, 20, '8 Awolowo Way, Ikeja'),
      at('Yaba hub', 10_400, 165, '120 Herbert Macaulay Way, Yaba'),
      at('Lekki hub', 22_000, 141, '3 Freedom Way, Lekki'),
    ],
    products: [
      item('Same-day parcel delivery', 2500, 'boxes', 'Up to 10 kg, anywhere on the mainland.'),
      item('Bicycle courier', 1200, 'bicycle', 'Within 3 km, in half an hour.'),
    ],
  },
  {
    name: 'Big Shoulders Movers',
    description: 'Homes and offices packed, carried and set up again.',
    verified: true,
    branches: [at('Ojota', 3750, 118, '45 Ikorodu Road, Ojota')],
    products: [
      item('House move, two bedrooms', 140_000, 'van', 'A truck and three movers.', BOOSTED),
      item('Van and driver, half a day', 35_000, 'van', 'Fuel included within Lagos.'),
      item('Packing service', 30_000, 'boxes', 'Cartons and wrapping supplied.'),
    ],
  },
  {
    name: 'Skyline Cabs',
    description: 'Booked rides at a price agreed beforehand.',
    hours: 'Open 24 hours',
    branches: [at('Bank Anthony Way', 1780, 205, '29 Bank Anthony Way, Ikeja')],
    products: [
      item('Airport taxi', 12_000, 'car', 'We wait if your flight is late.'),
      item('Car and driver, full day', 55_000, 'car', 'Ten hours, air conditioned.'),
    ],
  },
  {
    name: 'Unity Bus Hire',
    description: 'Buses for weddings, schools and staff.',
    branches: [at('Iyana Ipaja', 7600, 285, 'Motor Park, Iyana Ipaja')],
    products: [item('18-seater bus, full day', 95_000, null, 'With a driver and fuel.')],
  },
];
