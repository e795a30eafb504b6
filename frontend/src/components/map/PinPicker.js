import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLocate } from '../../hooks/useLocate';
import { usePosition } from '../../hooks/usePosition';
import { makeStyles } from '../../hooks/useTheme';
import { useNearestTown } from '../../hooks/useTowns';
import { formatCoordinates, parseCoordinates, roundPoint } from '../../utils/coordinates';
import { formatRegion } from '../../utils/towns';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { Input } from '../form/TextField';
import { Icon } from '../Icon';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { PositionProblem } from '../position/PositionProblem';
import { TownPicker } from '../position/TownPicker';
import { hasStreetMap, StreetMap } from './StreetMap';

const WORLD = { center: { lat: 20, lng: 0 }, scale: 70_000 };
const SCALES = { street: 2, town: 15 };
const DOORSTEP_M = 100;
const FAR_FROM_TOWN_M = 50_000;

/** Lets the owner see at once that a pin has landed in the wrong part of the world. */
function NearestTown({ point }) {
  const { t } = useTranslation();
  const format = useFormat();
  const town = useNearestTown(point);
  if (!town) return null;
  const isFar = town.distanceM > FAR_FROM_TOWN_M;
  const kind = (isFar && 'far') || (town.distanceM === 0 && 'centre') || 'near';
  return (
    <Notice
      role="status"
      icon="location"
      tint={isFar ? 'gold' : 'teal'}
      text={t(`places.pin.${kind}`, {
        town: `${town.name}, ${formatRegion(town, format.language)}`,
        distance: format.distance(town.distanceM),
      })}
    />
  );
}

/** Places a `{lat, lng}` pin. The value is null while typed coordinates can't be read. */
export function PinPicker({ value, onChange, error }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { origin } = usePosition();
  const [hasStreets, setHasStreets] = useState(hasStreetMap);
  const [view, setView] = useState(value && { center: value, scale: SCALES.street });
  const [typed, setTyped] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const [report, setReport] = useState({});
  const [isChoosingTown, setChoosingTown] = useState(false);

  const locate = useLocate(receive, { precise: true });

  function receive(answer) {
    // The last known position may be anywhere the owner has been, so only a fresh fix will do.
    if (!answer.problem) place(roundPoint(answer.fix), SCALES.street);
    setReport(answer);
  }

  function place(point, scale) {
    locate.cancel();
    setReport({});
    setTyped(null);
    if (point && scale) setView({ center: point, scale });
    onChange(point);
  }

  function type(text) {
    const { point = null, problem } = parseCoordinates(text);
    place(point, SCALES.street);
    setTyped({ text, problem: text.trim() && problem });
    // A paste is judged at once, but half-typed numbers only when the field is left.
    setTyping(text.length <= 1 || Math.abs(text.length - shown.length) === 1);
  }

  const shown = typed?.text ?? (value ? formatCoordinates(value) : '');
  const showsProblem = typed?.problem && (!isTyping || error);
  const message = showsProblem ? t(`places.pin.problems.${typed.problem}`) : error;
  const pin = <Icon name="location" size={40} tone="accent" />;

  return (
    <Stack gap="sm">
      <Field label={t('places.pin.label')} hint={hasStreets && t('places.pin.tap')}>
        {hasStreets && (
          <View style={styles.map}>
            <StreetMap
              {...(view ?? (origin ? { center: origin, scale: SCALES.town } : WORLD))}
              markers={value ? [{ key: 'pin', point: value, anchor: 'bottom', element: pin }] : []}
              onPress={place}
              onFail={() => setHasStreets(false)}
            />
          </View>
        )}
        <Row wrap style={styles.choices}>
          <Chip
            icon="locate"
            label={t(locate.busy ? 'places.from.locating' : 'places.useMine')}
            disabled={locate.busy}
            onPress={locate.start}
          />
          <Chip
            icon="search"
            label={t('places.chooseTown')}
            onPress={() => setChoosingTown(true)}
          />
        </Row>
      </Field>
      {!locate.busy && <PositionProblem problem={report.problem} />}
      {!report.problem && report.fix?.accuracyM > DOORSTEP_M && (
        <Notice
          tint="gold"
          text={t('places.pin.loose', { distance: format.distance(report.fix.accuracyM) })}
        />
      )}
      <Field
        label={t('places.pin.coordinates')}
        hint={!value && t('places.pin.hint')}
        error={message}
      >
        <Input
          label={t('places.pin.coordinates')}
          invalid={Boolean(message)}
          value={shown}
          onChangeText={type}
          onBlur={() => setTyping(false)}
          maxLength={2000}
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
      </Field>
      <NearestTown point={value} />
      {isChoosingTown && (
        <TownPicker
          autoFocus
          title={t('places.chooseTown')}
          onPick={(town) => place(roundPoint(town), SCALES.town)}
          onClose={() => setChoosingTown(false)}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.mapGround,
  },
  choices: { rowGap: 0 },
}));
