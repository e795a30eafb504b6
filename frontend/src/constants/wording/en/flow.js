export default {
  cards: 'Products near you',
  previous: 'Previous product',
  next: 'Next product',
  refresh: 'Refresh Flow',
  viewBusiness: 'View business',
  chat: 'Chat with {{seller}}',
  save: 'Save {{title}}',
  unsave: 'Remove {{title}} from saved',
  unavailable: 'Unavailable',
  postRequest: 'Post a request',
  startAgain: 'Start again',
  empty: {
    title: 'Nothing nearby yet',
    text: 'Say what you need, and sellers around you can make an offer.',
  },
  end: {
    title: 'You’ve seen everything nearby',
    text: 'Didn’t find it? Sellers around you can make an offer.',
  },
  noneSaved: {
    title: 'Nothing saved yet',
    text: 'Tap the heart on a product to keep it here.',
    browse: 'Browse Flow',
  },
};
