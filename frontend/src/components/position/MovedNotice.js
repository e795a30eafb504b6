import { metresBetween } from '@askaround/common/distance';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentPosition } from '../../hooks/usePosition';
import { listsRefreshed, MOVED_M } from '../../store/positionSlice';
import { Notice } from '../Notice';

/** Offers Refresh once the buyer has left `position`, the list's own result of `usePosition`. */
export function MovedNotice({ position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const current = useCurrentPosition();
  if (!position?.origin || !current.origin) return null;

  const metres = metresBetween(position.origin, current.origin);
  if (metres <= MOVED_M) return null;

  const isMorePrecise = position.approximate && !current.approximate;
  const distance = format.distance(metres);
  return (
    <Notice
      role="status"
      icon="walk"
      text={isMorePrecise ? t('places.sharper') : t('places.moved', { distance })}
      action={{ label: t('places.refresh'), onPress: () => dispatch(listsRefreshed()) }}
    />
  );
}
