export default {
  editProfile: 'Modifier le profil',
  name: 'Nom',
  phone: 'Téléphone',
  phoneHint: 'Visible uniquement par vous.',
  useAs: 'Utiliser Askaround en tant que',
  addBusiness: 'Ajouter un commerce',
  manageBusiness: 'Gérer le commerce',
  wallet: 'Portefeuille',
  saved: 'Produits enregistrés',
  requests: 'Mes demandes',
  settings: 'Réglages',
  language: 'Langue',
  theme: 'Thème',
  themes: { system: 'Comme l’appareil', light: 'Clair', dark: 'Sombre' },
  notify: {
    badge: {
      title: 'Pastille',
      detail: 'Compter les nouveautés par rôle, et sur les onglets Compte et Besoins',
    },
    phone: {
      title: 'Notification',
      detail: 'Une alerte sur cet appareil, quand Askaround est ouvert',
    },
    email: {
      title: 'E-mail',
      detail: 'En votre absence : le premier aussitôt, les suivants groupés',
    },
  },
  signOut: 'Se déconnecter',
  credits: {
    title: 'Sources des données',
    towns: {
      title: 'Villes',
      detail:
        'GeoNames (geonames.org), sous licence CC BY 4.0. Limité aux villes de 5 000 habitants ou plus, aux quartiers et aux chefs-lieux.',
    },
    maps: { title: 'Plans', detail: '© Mapbox, © les contributeurs d’OpenStreetMap' },
    font: { title: 'Police', detail: 'Montserrat, sous licence SIL Open Font 1.1' },
    icons: { title: 'Icônes', detail: 'Ionicons, sous licence MIT' },
  },
  delete: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
    text: 'Votre profil, vos commerces, demandes, discussions et fichiers seront effacés, et votre solde de {{credits}} sera perdu. C’est irréversible.',
  },
};
