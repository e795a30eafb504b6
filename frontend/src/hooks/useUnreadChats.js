import { useUnreadMessagesQuery } from '../services/chatApi';

/** Unread messages across all of the person's threads. */
export const useUnreadChats = () => useUnreadMessagesQuery().data?.unreadCount ?? 0;
