import { randomUUID } from 'node:crypto';
import { bulk } from './bulk.js';
import { cash } from './cash.js';
import { food } from './food.js';
import { move } from './move.js';
import { services } from './services.js';
import { stay } from './stay.js';
import { stuffs } from './stuffs.js';
import { swap } from './swap.js';

const SELLERS = { food, stuffs, services, stay, bulk, move, cash, swap };
const USUAL_HOURS = 'Mon–Sat 9:00–18:00';
const BOOST_MS = 365 * 86_400_000;

// No Nigerian number starts with 000, so calling a demo branch rings nobody.
const createPhoneNumber = (sellerIndex, branchIndex) =>
  `+234000555${String(sellerIndex * 10 + branchIndex).padStart(4, '0')}`;

function toLine({ category, verified, hours = USUAL_HOURS, also = [], ...seller }, sellerIndex) {
  const branches = seller.branches.map((branch, branchIndex) => ({
    id: randomUUID(),
    hours,
    phone: createPhoneNumber(sellerIndex, branchIndex),
    ...branch,
  }));
  const findBranchId = (name) => branches.find((branch) => branch.name === name).id;
  return {
    id: randomUUID(),
    categories: [category, ...also],
    verification: verified ? 'verified' : 'none',
    ownerEmail: `${seller.name.toLowerCase().match(/\w+/)}@example.test`,
    ...seller,
    branches,
    products: seller.products.map(({ boosted, only, ...product }) => ({
      id: randomUUID(),
      category,
      stock: null,
      active: true,
      boostedUntil: boosted ? new Date(Date.now() + BOOST_MS) : null,
      branchIds: only?.map(findBranchId),
      ...product,
    })),
  };
}

/**
 * The invented market as catalogue lines. The loader parses each branch's `hours` into its
 * schedule. Each product also names its `drawing`.
 */
export const demoMarket = () =>
  Object.entries(SELLERS)
    .flatMap(([category, sellers]) => sellers.map((seller) => ({ category, ...seller })))
    .map(toLine);
