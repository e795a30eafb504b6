import { at, BOOSTED, item } from './builders.js';

export const stuffs = [
  {
    name: 'Circuit Yard',
    description: 'New and tested used phones, laptops and accessories, all with a warranty.',
    verified: true,
    branches: [
      at('Computer Village', 1450, 240, '12 Otigba Street, Ikeja'),
      at('Mall kiosk', 1700, 25, 'Ground floor, City Mall, Alausa'),
      at('Surulere branch', 11_200, 178, '54 Stadium Road, Surulere'),
      at('Lekki branch', 21_500, 142, '8 Admiralty Way, Lekki'),
    ],
    products: [
      item('Android phone, 128 GB', 168_000, 'phone', 'Dual SIM, two-day battery.'),
      item('Used 14-inch laptop', 310_000, 'laptop', '16 GB memory, 512 GB disk.', { stock: 4 }),
      item('Wireless headphones', 24_500, 'headphones', 'Thirty hours on one charge.'),
      item('Wi-Fi router', 32_000, null, 'Takes a 4G SIM from any network.'),
      item('Gaming laptop', 1_150_000, 'laptop', 'Sealed in its box.', { only: ['Lekki branch'] }),
    ],
  },
  {
    name: 'Stride Footwear',
    description: 'Shoes and sandals, many made in our own workshop.',
    verified: true,
    branches: [
      at('Allen branch', 620, 160, '48 Allen Avenue, Ikeja'),
      at('Ogba branch', 3100, 338, '6 College Lane, Ogba'),
    ],
    products: [
      item('Men’s running shoes', 28_000, 'shoe', 'Light mesh trainers, sizes 40 to 46.'),
      item('White canvas sneakers', 16_500, 'shoe', 'Everyday shoes, sizes 36 to 45.'),
      item('Leather sandals', 12_000, null, 'Cut and stitched here.', { only: ['Ogba branch'] }),
      item('Children’s school shoes', 11_000, 'shoe', 'With a strap.', { stock: 18 }),
    ],
  },
  {
    name: 'Adire House',
    description: 'Hand-dyed cloth and ready-to-wear from Abeokuta.',
    hours: 'Mon–Fri 9:00–13:00, 14:00–18:00; Sat 10:00–16:00',
    branches: [at('Opebi', 1580, 140, '31 Opebi Road, Ikeja')],
    products: [
      item('Adire shirt', 14_000, 'shirt', 'Dyed cotton. No two are alike.'),
      item('Ankara fabric, 6 yards', 9500, null, 'Wax print in over forty patterns.'),
      item('Tie-dye T-shirt', 7500, 'shirt', 'Small to extra large.'),
    ],
  },
  {
    name: 'Brightline Power',
    description: 'Generators, solar kits and pumps, delivered and installed.',
    verified: true,
    also: ['services'],
    hours: 'Open 24 hours',
    branches: [
      at('Oregun showroom', 2350, 80, '70 Kudirat Abiola Way, Oregun'),
      at('Egbeda depot', 7100, 262, '15 Idimu Road, Egbeda'),
    ],
    products: [
      item('Petrol generator, 3.5 kVA', 385_000, 'generator', 'Key start, copper coil.', BOOSTED),
      item('Solar panel, 450 W', 118_000, 'solar', 'With a ten-year warranty.'),
      item('Water pump, 1 hp', 64_000, null, 'Lifts to 30 m.', { only: ['Egbeda depot'] }),
      item('Generator servicing', 12_000, 'wrench', 'At your home.', { category: 'services' }),
    ],
  },
  {
    name: 'Iroko & Oak',
    description: 'Solid wood furniture, built to order in two weeks.',
    branches: [at('Maryland workshop', 3900, 152, '2 Carpenters’ Row, Maryland')],
    products: [
      item('Three-seater sofa', 340_000, 'sofa', 'Hardwood frame and washable covers.'),
      item('Café table', 58_000, 'table', 'Oiled iroko, 70 cm across.'),
      item('Dining table for six', 265_000, 'table', 'Chairs are sold separately.'),
      item('Queen bed frame', 210_000, 'bed', 'With a padded headboard.', { stock: 2 }),
      item('Bookshelf', 72_000, 'books', 'Five shelves, 180 cm tall.'),
    ],
  },
  {
    name: 'Chapter One Books',
    description: 'Novels, school books and stationery.',
    branches: [at('Toyin Street', 760, 200, '19 Toyin Street, Ikeja')],
    products: [
      item('African fiction bundle', 15_000, 'books', 'Three paperbacks of your choice.'),
      item('Exercise books, pack of 20', 5200, null, 'Sixty leaves each, ruled.'),
    ],
  },
  {
    name: 'Fern & Clay',
    description: 'House plants and hand-thrown pots.',
    branches: [at('GRA garden', 2700, 192, '11 Isaac John Street, Ikeja GRA')],
    products: [
      item('Snake plant in a clay pot', 8500, 'plant', 'Needs water twice a month.'),
      item('Kitchen herb set', 6000, 'plant', 'Basil, mint and scent leaf.', { stock: 9 }),
    ],
  },
  {
    name: 'Spoke Cycles',
    description: 'Bicycles for town, school and sport.',
    branches: [at('Magodo', 5400, 58, '4 Estate Road, Magodo')],
    products: [
      item('City bicycle, 7 gears', 145_000, 'bicycle', 'With mudguards and a rack.', BOOSTED),
      item('Child’s bicycle', 62_000, 'bicycle', 'For ages five to eight.'),
    ],
  },
];
