import { ChatScreen } from './ChatScreen';
import { ChatsScreen } from './ChatsScreen';

export const screens = {
  Chats: { component: ChatsScreen, path: 'chats' },
  Chat: { component: ChatScreen, path: 'chat/:conversationId?' },
};
