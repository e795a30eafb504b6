import { at, BOOSTED, item } from './builders.js';

export const services = [
  {
    name: 'Fixwell Repairs',
    description: 'Plumbers and electricians who come the same day.',
    verified: true,
    hours: 'Daily 7:00–21:00',
    branches: [at('Station Lane', 350, 300, '7 Station Lane, Ikeja')],
    products: [
      item('Emergency plumber', 10_000, 'tap', 'Leaking taps, burst pipes and blocked drains.'),
      item('Electrician call-out', 8000, 'bulb', 'Sockets, lights and faults traced.'),
      item('Water heater fitting', 18_000, 'wrench', 'Labour and fittings included.'),
      item('Air conditioner servicing', 12_500, null, 'Cleaned, checked and refilled.'),
    ],
  },
  {
    name: 'Pipeworks Plumbing',
    description: 'Bathrooms, tanks and boreholes.',
    hours: 'Open 24 hours',
    branches: [at('Ogba', 2900, 345, '33 Ijaiye Road, Ogba')],
    products: [
      item('Leaking tap repair', 6500, 'tap', 'A plumber at your door in two hours.', BOOSTED),
      item('Water tank cleaning', 15_000, null, 'Up to 3,000 litres.'),
    ],
  },
  {
    name: 'Handy Musa',
    description: 'Small jobs around the house, from taps to curtain rails.',
    hours: 'By appointment',
    branches: [at('Onigbongbo', 2500, 158, '10 Church Street, Onigbongbo')],
    products: [item('Handyman, half a day', 9000, 'wrench', 'Plumber, painter and carpenter.')],
  },
  {
    name: 'Crown & Comb',
    description: 'Braids, cuts and natural hair care.',
    verified: true,
    hours: 'Tue–Sun 9:00–20:00',
    branches: [
      at('Allen salon', 840, 150, '63 Allen Avenue, Ikeja'),
      at('Omole salon', 4100, 20, '2 Estate Gate, Omole'),
    ],
    products: [
      item('Knotless braids', 25_000, 'scissors', 'Mid-back length, hair included.'),
      item('Haircut and beard trim', 4000, 'scissors', 'Finished with a hot towel.'),
      item('Bridal hair and make-up', 85_000, null, 'With a trial.', { only: ['Omole salon'] }),
    ],
  },
  {
    name: 'Fresh Fold Laundry',
    description: 'Washed, ironed and back with you in 48 hours.',
    branches: [
      at('Alausa branch', 1850, 30, '5 Secretariat Road, Alausa'),
      at('Ilupeju branch', 5600, 172, '21 Town Planning Way, Ilupeju'),
      at('Ogudu branch', 5900, 120, '40 Ogudu Road, Ogudu'),
    ],
    products: [
      item('Wash and iron, 10 pieces', 6000, 'shirt', 'Free pick-up within 3 km.'),
      item('Suit dry cleaning', 5500, null, 'Two pieces, on a hanger.'),
    ],
  },
  {
    name: 'Screen Doctor',
    description: 'Phones and laptops repaired while you wait.',
    branches: [at('Computer Village', 1490, 243, '3 Pepple Street, Ikeja')],
    products: [
      item('Phone screen replacement', 27_000, 'phone', 'Most models, in under an hour.'),
      item('Laptop battery replacement', 35_000, 'laptop', 'With a six-month warranty.'),
    ],
  },
  {
    name: 'Bright Minds Tutors',
    description: 'Home lessons for primary and secondary pupils.',
    hours: 'Mon–Sat 14:00–19:00',
    branches: [at('Anthony', 5100, 155, '16 School Close, Anthony')],
    products: [item('Maths lesson, one hour', 7000, 'books', 'Exam practice at your own table.')],
  },
];
