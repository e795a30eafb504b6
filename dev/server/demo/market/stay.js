import { at, BOOSTED, item } from './builders.js';

const hours = 'Open 24 hours';

export const stay = [
  {
    name: 'Palm Court Suites',
    description: 'Quiet rooms with steady power, breakfast and an airport shuttle.',
    verified: true,
    hours,
    branches: [
      at('GRA house', 2450, 188, '18 Joel Ogunnaike Street, Ikeja GRA'),
      at('Island house', 20_600, 157, '7 Lagoon View, Victoria Island'),
    ],
    products: [
      item('Double room, per night', 48_000, 'bed', 'Breakfast for two included.', BOOSTED),
      item('Family suite, per night', 86_000, 'sofa', 'Two bedrooms and a sitting room.'),
      item('Sea-view room, per night', 110_000, 'bed', 'Top floor.', { only: ['Island house'] }),
    ],
  },
  {
    name: 'Nest Short Lets',
    description: 'Furnished flats by the night or the month.',
    hours,
    branches: [at('Opebi', 1350, 128, '12 Salvation Road, Opebi')],
    products: [
      item('Studio flat, per night', 35_000, 'house', 'Kitchenette, Wi-Fi and parking.'),
      item('Two-bedroom apartment, per night', 75_000, 'house', 'Sleeps four. Two nights or more.'),
    ],
  },
  {
    name: 'Runway Lodge',
    description: 'A simple guest house five minutes from the terminals.',
    hours,
    branches: [at('Airport Road', 4800, 222, '52 Airport Road, Ajao Estate')],
    products: [
      item('Single room, per night', 19_000, 'bed', 'Air conditioned, with its own shower.'),
      item('Day room, six hours', 11_000, null, 'Rest between flights.'),
    ],
  },
  {
    name: 'Campus Corner Hostel',
    description: 'Shared rooms for students and interns.',
    hours,
    branches: [at('Akoka', 10_200, 154, '9 University Road, Akoka')],
    products: [item('Bed in a shared room, per month', 45_000, 'house', 'Four to a room.')],
  },
];
