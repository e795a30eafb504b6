import { metresBetween } from '@askaround/common/distance';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentPosition } from '../../hooks/usePosition';
import { useTimeAgo } from '../../hooks/useTimeAgo';
import { MOVED_M } from '../../store/positionSlice';

/** Marks results that were kept on the device with their age. */
export function SavedNotice({ saved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { origin } = useCurrentPosition();
  const age = useTimeAgo(saved.at);
  const movedMetres = origin ? metresBetween(origin, saved.origin) : 0;
  const text = t(movedMetres > MOVED_M ? 'browse.savedElsewhere' : 'browse.saved', {
    age,
    distance: format.distance(movedMetres),
  });
  return <Notice tint="grey" icon="time-outline" text={text} />;
}
