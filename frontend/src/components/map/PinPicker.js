import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useHomeArea } from '../../hooks/useHomeArea';
import { useLocate } from '../../hooks/useLocate';
import { useNearestTown, useTowns } from '../../hooks/useTowns';
import { formatCoordinates, roundPoint } from '../../utils/coordinates';
import { parseCoordinates } from '../../utils/parseCoordinates';
import { formatRegion } from '../../utils/towns';
import { searchTowns } from '../../utils/townSearch';
import { Chip } from '../Chip';
import { Field } from '../form/Field';
import { Input } from '../form/TextField';
import { Row, Stack } from '../Layout';
import { Notice } from '../Notice';
import { PositionProblem } from '../position/PositionProblem';
import { TownPicker } from '../position/TownPicker';
import { PinMap } from './PinMap';

// Metres per pixel.
const SCALES = { street: 2, town: 15, city: 50 };
const MAX_ACCURACY_M = 100;
const FAR_FROM_TOWN_M = 50_000;

/** Shows at once that a pin has landed in the wrong part of the world. */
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
  const format = useFormat();
  const { towns } = useTowns();
  const home = useHomeArea(towns);
  const [view, setView] = useState(value && { center: value, scale: SCALES.street });
  const [typed, setTyped] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const [report, setReport] = useState({});
  const [isChoosingTown, setChoosingTown] = useState(false);

  const locate = useLocate(handleReport, { precise: true });

  function handleReport(newReport) {
    // The last known position may be anywhere the user has been, so only a fresh fix will do.
    if (!newReport.problem) placePin(roundPoint(newReport.fix), SCALES.street);
    setReport(newReport);
  }

  function placePin(point, scale) {
    locate.cancel();
    setReport({});
    setTyped(null);
    if (point && scale) setView({ center: point, scale });
    onChange(point);
  }

  const findReference = (locality) =>
    locality ? towns && searchTowns(towns, locality, home)[0] : (view?.center ?? home.point);

  function handleTextChange(text) {
    const { point = null, problem } = parseCoordinates(text, findReference);
    placePin(point, SCALES.street);
    setTyped({ text, problem: text.trim() && problem });
    // A paste is validated at once, but half-typed numbers only when the field is left.
    setTyping(text.length <= 1 || Math.abs(text.length - inputText.length) === 1);
  }

  const inputText = typed?.text ?? (value ? formatCoordinates(value) : '');
  const showsProblem = typed?.problem && (!isTyping || error);
  const message = showsProblem ? t(`places.pin.problems.${typed.problem}`) : error;
  const homeView = home.point && { center: home.point, scale: SCALES.city };

  return (
    <Stack gap="sm">
      <Field label={t('places.pin.label')}>
        <PinMap view={view ?? homeView} pin={value} onPress={placePin} />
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
      {!report.problem && report.fix?.accuracyM > MAX_ACCURACY_M && (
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
          value={inputText}
          onChangeText={handleTextChange}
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
          onPick={(town) => placePin(roundPoint(town), SCALES.town)}
          onClose={() => setChoosingTown(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ choices: { rowGap: 0 } });
