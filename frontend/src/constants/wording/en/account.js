export default {
  editProfile: 'Edit profile',
  name: 'Name',
  phone: 'Phone',
  phoneHint: 'Only you can see it.',
  useAs: 'Use Askaround as',
  addBusiness: 'Add a business',
  manageBusiness: 'Manage business',
  wallet: 'Wallet',
  saved: 'Saved products',
  requests: 'My requests',
  settings: 'Settings',
  language: 'Language',
  theme: 'Theme',
  themes: { system: 'Same as device', light: 'Light', dark: 'Dark' },
  notify: {
    badge: {
      title: 'Badge',
      detail: 'Count what is new on each role, and on the Account and Demand tabs',
    },
    phone: { title: 'Notification', detail: 'An alert on this device, while Askaround is running' },
    email: { title: 'Email', detail: 'While you are away: the first at once, later ones grouped' },
  },
  signOut: 'Sign out',
  credits: {
    title: 'Data credits',
    towns: {
      title: 'Towns',
      detail:
        'GeoNames (geonames.org), under CC BY 4.0. Reduced to towns of 5,000 people or more, districts and administrative seats.',
    },
    maps: { title: 'Street maps', detail: '© Mapbox, © OpenStreetMap contributors' },
    font: { title: 'Typeface', detail: 'Montserrat, under the SIL Open Font License 1.1' },
    icons: { title: 'Icons', detail: 'Ionicons, under the MIT License' },
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
    text: 'Your profile, businesses, requests, chats and files are erased, and your balance of {{credits}} is lost. This can’t be undone.',
  },
};
