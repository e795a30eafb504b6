import { useTranslation } from 'react-i18next';

/** Names a stop of an order, also when its person gave no name or has deleted their account. */
export function useStopName() {
  const { t } = useTranslation();
  return ({ userId, name, role }) => name || t(userId ? `orders.roles.${role}` : 'orders.deleted');
}
