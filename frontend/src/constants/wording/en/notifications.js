export default {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_one: '{{count, number}} new',
  unreadCount_other: '{{count, number}} new',
  hide: 'Hide this alert',
  markAllRead: 'Mark all as read',
  none: {
    title: 'Nothing new',
    text: 'Orders, offers and messages appear here, for you and for each of your businesses.',
  },
};
