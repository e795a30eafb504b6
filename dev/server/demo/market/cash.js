import { at, BOOSTED, item } from './builders.js';

const hours = 'Mon–Fri 8:00–16:00';

export const cash = [
  {
    name: 'Cowrie Microfinance',
    description: 'Small loans for traders and salary earners, with the full cost shown first.',
    verified: true,
    hours,
    branches: [
      at('Ikeja office', 980, 320, '16 Oba Akran Avenue, Ikeja'),
      at('Agege office', 4400, 305, '5 Old Abeokuta Road, Agege'),
    ],
    products: [
      item('Trader’s stock loan', 200_000, 'money', 'Repay ₦224,000 over four months.'),
      item('Salary advance', 80_000, 'coins', 'Repay ₦83,200 on your next pay day.'),
    ],
  },
  {
    name: 'Ajo Circle Cooperative',
    description: 'A members’ savings and loan society.',
    verified: true,
    hours,
    branches: [at('Ogba hall', 3300, 350, '12 Community Road, Ogba')],
    products: [
      item('School fees loan', 150_000, 'books', 'Repay ₦159,000 over one term.', BOOSTED),
      item('Rent loan', 600_000, 'house', 'Repay ₦690,000 over twelve months.'),
    ],
  },
  {
    name: 'Anvil Equipment Finance',
    description: 'Loans for tools and machines that earn their keep.',
    verified: true,
    hours,
    branches: [at('Ilupeju', 6100, 170, '38 Industrial Avenue, Ilupeju')],
    products: [item('Equipment loan', 1_000_000, 'coins', 'Repay ₦1,220,000 over a year.')],
  },
  {
    name: 'Daybreak Credit',
    description: 'A new lender for market stalls.',
    hours,
    branches: [at('Ipodo Market', 1300, 255, 'Shop 21, Ipodo Market, Ikeja')],
    products: [item('Weekly stall loan', 30_000, 'money', 'Repay ₦31,500 after four weeks.')],
  },
];
