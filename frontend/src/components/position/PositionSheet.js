import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useFormat } from '../../hooks/useFormat';
import { useLocate } from '../../hooks/useLocate';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { deviceReported, fixChosen, pinChosen, townChosen } from '../../store/positionSlice';
import { isApproximate } from '../../utils/coordinates';
import { Menu, MenuRow } from '../Menu';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { DropPinForm } from './DropPinForm';
import { PositionProblem } from './PositionProblem';
import { TownSearch } from './TownSearch';

function OriginChoices({ autoFocus, onChoose, onDropPin }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const dispatch = useDispatch();
  const { Control } = useServices().position;
  const position = useSelector((state) => state.position);

  const locate = useLocate((report) =>
    report.fix ? onChoose(fixChosen(report)) : dispatch(deviceReported(report)),
  );

  return (
    <TownSearch
      autoFocus={autoFocus}
      onPick={(town) => onChoose(townChosen(town))}
      onDropPin={onDropPin}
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
        <MenuRow
          icon="pin"
          title={t('places.dropPin')}
          detail={t('places.dropPinDetail')}
          onPress={onDropPin}
        />
      </Menu>
      {!locate.busy && <PositionProblem problem={position.problem} />}
      {isApproximate(position) && (
        <Notice text={t('places.approximate', { distance: format.distance(position.accuracyM) })} />
      )}
      {Control && <Control onChange={locate.start} />}
    </TownSearch>
  );
}

/** Chooses what distances are measured from: the device's position, a town or a pin. */
export function PositionSheet({ autoFocus, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const pin = useSelector(({ position }) => (position.source === 'pin' ? position.origin : null));
  const [isDroppingPin, setIsDroppingPin] = useState(false);

  function chooseOrigin(action) {
    onClose();
    dispatch(action);
  }

  return (
    <Sheet
      tall
      title={t(isDroppingPin ? 'places.dropPin' : 'places.measureFrom')}
      onClose={onClose}
    >
      {isDroppingPin ? (
        <DropPinForm initialPin={pin} onConfirm={(point) => chooseOrigin(pinChosen(point))} />
      ) : (
        <OriginChoices
          autoFocus={autoFocus}
          onChoose={chooseOrigin}
          onDropPin={() => setIsDroppingPin(true)}
        />
      )}
    </Sheet>
  );
}
