export default {
  privacy: 'Politique de confidentialité',
  terms: 'Conditions d’utilisation',
  support: 'Contacter l’assistance',
  cannotOpen: 'Cet appareil n’a pas pu ouvrir {{address}}.',
};
