export default {
  title: 'Notifications',
  unread: 'Non lue',
  unreadCount_one: '{{count, number}} à lire',
  unreadCount_other: '{{count, number}} à lire',
  hide: 'Masquer cette alerte',
  markAllRead: 'Tout marquer comme lu',
  none: {
    title: 'Rien de nouveau',
    text: 'Les commandes, offres et messages s’affichent ici, pour vous et pour chacun de vos commerces.',
  },
};
