import { memo, useEffect } from 'react';
import { useUnreadChats } from '../hooks/useUnreadChats';
import { useUnreadDemand } from '../hooks/useUnreadDemand';
import { useUnreadNotifications } from '../hooks/useUnreadNotifications';
import { useWaitingOrders } from '../hooks/useWaitingOrders';

/**
 * Calls `onChange` with the badge count of each tab, by route name. It is a component instead of a
 * hook so that its queries can start later than the tab bar.
 */
export const TabBadgeLoader = memo(function TabBadgeLoader({ onChange }) {
  const notifications = useUnreadNotifications().total;
  const chats = useUnreadChats();
  const demand = useUnreadDemand();
  const orders = useWaitingOrders();
  useEffect(() => {
    onChange({ Account: notifications, Chats: chats, Demand: demand, Orders: orders });
  }, [onChange, notifications, chats, demand, orders]);
  return null;
});
