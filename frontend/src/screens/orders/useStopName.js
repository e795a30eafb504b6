import { useTranslation } from 'react-i18next';

/** Returns a function that names a stop, also when its name is empty or has been deleted. */
export function useStopName() {
  const { t } = useTranslation();
  return function getStopName({ userId, name, role }) {
    if (name) return name;
    if (!userId) return t('orders.deleted');
    return t(role === 'owner' ? 'orders.deletedBusiness' : `orders.roles.${role}`);
  };
}
