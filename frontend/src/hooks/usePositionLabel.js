import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { placeNamed } from '../store/positionSlice';
import { isApproximate } from '../utils/coordinates';
import { findCachedPlace, usePlaceName } from './usePlaceName';

function getLabelKey(position) {
  if (!position.origin) return position.problem ? 'needed' : 'locating';
  if (position.source !== 'device') return position.source;
  if (position.problem) return 'last';
  return isApproximate(position) ? 'approximate' : 'you';
}

/** Describes the current origin: "Near you, Ikeja", "Near Abuja" or "Your pin, Surulere". */
export function usePositionLabel() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const position = useSelector((state) => state.position);
  const point = position.town ? null : position.origin;
  const name = usePlaceName(point);
  const needsCaching = name !== undefined && !findCachedPlace(position, point);

  useEffect(() => {
    if (needsCaching) dispatch(placeNamed({ point, name }));
  }, [dispatch, needsCaching, point, name]);

  const label = t(`places.from.${getLabelKey(position)}`, { town: position.town });
  return name ? `${label}, ${name}` : label;
}
