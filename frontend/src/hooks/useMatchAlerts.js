import { useNavigation } from '@react-navigation/native';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { requestAlertPermission, addAlertOpenListener, showAlert } from '../services/alerts';
import { switchedTo } from '../store/sessionSlice';
import { useFormat } from './useFormat';
import { useBusinessId, useMe } from './useSession';
import { useSocketEvent } from './useSocket';

/**
 * Shows a notification when a request matches one of the person's businesses. A device that
 * refuses is left at that, since the feed and its badge say the same.
 */
export function useMatchAlerts() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSelling = Boolean(useBusinessId());
  const isWanted = useMe().notifications.phone;

  useEffect(() => {
    if (isSelling && isWanted) requestAlertPermission(t('demand.alert.channel')).catch(noop);
  }, [isSelling, isWanted, t]);

  useEffect(
    () =>
      addAlertOpenListener(({ requestId, businessId }) => {
        dispatch(switchedTo(businessId));
        navigation.navigate('MakeOffer', { requestId, businessId });
      }),
    [dispatch, navigation],
  );

  useSocketEvent('request:match', ({ alert, requestId, businessId, text, distanceM }) => {
    if (!alert) return;
    const title = t('demand.alert.title', { distance: format.distance(distanceM) });
    showAlert({ id: requestId, title, body: text, data: { requestId, businessId } }).catch(noop);
  });
}
