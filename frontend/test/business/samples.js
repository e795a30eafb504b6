import { page, renderApp } from '../helpers/renderApp';

export const EMBER = {
  id: 'ember',
  name: 'Ember',
  description: '',
  categories: ['food'],
  logoUrl: null,
  verification: 'none',
  isOwn: true,
  branchCount: 2,
  productCount: 1,
  limitedProductCount: 0,
};
export const SABO = {
  id: 'sabo',
  name: 'Sabo',
  lat: 6.6,
  lng: 3.35,
  address: '',
  phone: null,
  hours: '',
  schedule: null,
  closedUntil: null,
  utcOffsets: [{ minutes: 60 }],
};
export const RICE = {
  id: 'rice',
  businessId: 'ember',
  title: 'Rice',
  description: '',
  category: 'food',
  price: 150_050,
  currency: 'NGN',
  photos: [],
  stock: 5,
  active: true,
  branchIds: null,
  soldOutBranchIds: [],
  soldOutCount: 0,
  available: true,
  boostedUntil: null,
  branchCount: 2,
};

export const renderAsOwner = (path, replies) =>
  renderApp(path, {
    businessId: 'ember',
    replies: {
      'GET /businesses': page([EMBER]),
      'GET /businesses/ember': EMBER,
      'GET /businesses/ember/branches': page([SABO]),
      'GET /businesses/ember/products': page([RICE]),
      'GET /products/rice': RICE,
      ...replies,
    },
  });
