import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { useLocate } from '../../hooks/useLocate';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { deviceReported, fixChosen, townChosen } from '../../store/positionSlice';
import { isApproximate } from '../../utils/coordinates';
import { Menu, MenuRow } from '../Menu';
import { Notice } from '../Notice';
import { PositionProblem } from './PositionProblem';
import { TownPicker } from './TownPicker';

/** Chooses what distances are measured from: the device's position, or a town. */
export function PositionSheet({ autoFocus, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const dispatch = useDispatch();
  const { Control } = useServices().position;
  const position = useSelector((state) => state.position);

  const locate = useLocate((report) => {
    if (!report.fix) return dispatch(deviceReported(report));
    onClose();
    dispatch(fixChosen(report));
  });

  return (
    <TownPicker
      title={t('places.measureFrom')}
      autoFocus={autoFocus}
      onPick={(town) => dispatch(townChosen(town))}
      onClose={onClose}
    >
      <Menu>
        <MenuRow
          icon="locate"
          label={t('places.useMine')}
          title={t('places.useMine')}
          detail={t(locate.busy ? 'places.from.locating' : 'places.private')}
          end={locate.busy && <ActivityIndicator aria-hidden color={colors.accent} />}
          arrow={!locate.busy}
          aria-busy={locate.busy}
          onPress={locate.start}
        />
      </Menu>
      {!locate.busy && <PositionProblem problem={position.problem} />}
      {isApproximate(position) && (
        <Notice
          text={t('places.approximate', {
            distance: format.distance(position.accuracyM),
          })}
        />
      )}
      {Control && <Control onChange={locate.start} />}
    </TownPicker>
  );
}
