import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import {
  buildRingsShape,
  getOffset,
  getPointAtOffset,
  getScaleToFit,
  NO_OFFSET,
} from '../../utils/mapGeometry';
import { IconButton } from '../Button';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { Text } from '../Text';
import { DrawnMap } from './DrawnMap';
import { hasStreetMap, StreetMap } from './StreetMap';
import { useMapMarkers } from './useMapMarkers';

const MIN_PAN_PX = 32;

/** Steps through the rows that share a pin. */
function GroupStepper({ group, selected, onSelect }) {
  const { t } = useTranslation();
  const index = group.indexOf(selected);
  const step = (by) => onSelect(group.at((index + by) % group.length));
  return (
    <Row spread style={useStyles().stepper}>
      <IconButton icon="chevron-back" label={t('places.map.previous')} onPress={() => step(-1)} />
      <Text variant="label" tone="muted" aria-live="polite">
        {t('places.map.step', { number: index + 1, total: group.length })}
      </Text>
      <IconButton icon="chevron-forward" label={t('places.map.next')} onPress={() => step(1)} />
    </Row>
  );
}

function MapAround({ origin, rows, renderCard, onSearchArea }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [hasStreets, setHasStreets] = useState(hasStreetMap);
  const [size, setSize] = useState(null);
  const [sizeToFit, setSizeToFit] = useState({ width: 0, height: 0 });
  const [chosenScale, setChosenScale] = useState(null);
  const [panOffset, setPanOffset] = useState(NO_OFFSET);
  const [selectedId, setSelectedId] = useState(null);

  const fittedScale = useMemo(
    () =>
      getScaleToFit(
        origin,
        rows.map((row) => row.branch),
        sizeToFit,
      ),
    [origin, rows, sizeToFit],
  );
  const scale = chosenScale ?? fittedScale;
  const selected = rows.find((row) => row.id === selectedId) ?? rows[0];
  const onSelect = (row) => setSelectedId(row.id);
  const { rings, markers, group } = useMapMarkers({ origin, rows, scale, selected, onSelect });
  const lines = useMemo(
    () => hasStreets && buildRingsShape(origin, rings),
    [hasStreets, origin, rings],
  );

  function handleLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }) {
    // A browser gives a covered screen no size.
    if (width === 0) return;
    setSize({ width, height });
    // Cards differ in height, and choosing another must not rescale the map.
    if (width !== sizeToFit.width) setSizeToFit({ width, height });
  }

  function handleViewChange(view) {
    setChosenScale(view.scale);
    setPanOffset(getOffset(origin, view.center));
  }

  function switchToDrawnMap() {
    setHasStreets(false);
    setChosenScale(null);
  }

  const hasMoved = Math.hypot(panOffset.east, panOffset.north) / scale > MIN_PAN_PX;

  return (
    <View style={styles.whole}>
      <View
        role="group"
        aria-label={t('places.map.name')}
        onLayout={handleLayout}
        style={styles.map}
      >
        {size && hasStreets && (
          <StreetMap
            center={origin}
            scale={fittedScale}
            lines={lines}
            markers={markers}
            onViewChange={handleViewChange}
            onFail={switchToDrawnMap}
          />
        )}
        {size && !hasStreets && (
          <DrawnMap
            origin={origin}
            focus={selected?.branch ?? origin}
            size={size}
            scale={scale}
            rings={rings}
            markers={markers}
            setScale={setChosenScale}
            panOffset={panOffset}
            setPanOffset={setPanOffset}
          />
        )}
        {onSearchArea && hasMoved && (
          <View style={styles.searchArea}>
            <Chip
              selected
              icon="search"
              label={t('places.map.searchArea')}
              onPress={() => onSearchArea(getPointAtOffset(origin, panOffset))}
            />
          </View>
        )}
      </View>
      {selected && (
        <View style={styles.card}>
          {group.length > 1 && (
            <GroupStepper group={group} selected={selected} onSelect={onSelect} />
          )}
          {renderCard(selected)}
        </View>
      )}
    </View>
  );
}

/**
 * Search rows around the buyer, with `renderCard(row)` beneath for the chosen pin. Once the map has
 * been moved, it offers `onSearchArea(centre)`.
 */
export function ResultsMap(props) {
  return <MapAround key={`${props.origin.lat} ${props.origin.lng}`} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  whole: { flex: 1 },
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapGround },
  searchArea: { position: 'absolute', top: space.xs, alignSelf: 'center' },
  card: { paddingHorizontal: space.lg, paddingVertical: space.md },
  stepper: { marginTop: -space.md },
}));
