import { metresBetween } from '@askaround/common/distance';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { usePosition } from '../../hooks/usePosition';
import { fixChosen } from '../../store/positionSlice';
import { isApproximate } from '../../utils/coordinates';
import { Notice } from '../Notice';

/** Offers to measure from where the buyer is now. Results never reorder without this tap. */
export function MovedNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const { origin, approximate } = usePosition();
  const fix = useSelector(({ position }) => position.newerFix);
  if (!fix) return null;

  const isSharper = approximate && !isApproximate(fix);
  const distance = format.distance(metresBetween(origin, fix));
  return (
    <Notice
      role="status"
      icon="walk"
      text={isSharper ? t('places.sharper') : t('places.moved', { distance })}
      action={{ label: t('places.refresh'), onPress: () => dispatch(fixChosen({ fix })) }}
    />
  );
}
