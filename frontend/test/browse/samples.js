export const business = {
  id: 'ember',
  name: 'Ember Kitchen',
  verified: true,
  categories: ['food'],
};
export const sabo = {
  id: 'sabo',
  name: 'Sabo',
  address: '14 Sabo Road',
  hours: '',
  lat: 6.61,
  lng: 3.35,
};
export const harbour = { ...sabo, id: 'harbour', name: 'Harbour', address: '3 Harbour Close' };
export const seller = {
  id: 'ember',
  business,
  branch: sabo,
  distanceM: 1990,
  band: 0,
  otherBranches: 1,
  boosted: true,
};
export const tray = {
  ...seller,
  id: 'tray',
  title: 'Party tray',
  price: 1_850_000,
  currency: 'NGN',
  category: 'food',
  moreFromSeller: 0,
};
export const fish = {
  ...tray,
  id: 'fish',
  title: 'Fish',
  branch: harbour,
  distanceM: 9000,
  band: 4,
  boosted: false,
};

export const UTC_OFFSETS = [{ minutes: 0 }];
