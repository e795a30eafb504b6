import { useUnreadMessagesQuery } from '../services/chatApi';
import { useBusinessId } from './useSession';

/** The number of unread messages in the current role's conversations. */
export const useUnreadChats = () =>
  useUnreadMessagesQuery(useBusinessId()).currentData?.unreadCount ?? 0;
