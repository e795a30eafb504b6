export default {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  support: 'Contact support',
  cannotOpen: 'This device could not open {{address}}.',
};
