import { pointAt } from '@askaround/common/distance';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { groupPins, getRingRadii } from '../../utils/mapGeometry';
import { OriginDot, Pin, getPinWidth, RingLabel } from './Markers';

function getPinContent(rows, t, format) {
  const [first] = rows;
  const boosted = rows.some((row) => row.boosted);
  const sellers = uniqBy(rows, (row) => row.business.id).length;
  if (sellers > 1) return { boosted, text: t('places.map.sellers', { count: sellers }) };
  if (rows.length > 1) return { boosted, text: t('places.map.items', { count: rows.length }) };
  const text = first.title ? format.price(first) : first.business.name;
  return { boosted, text };
}

export const buildRingMarkers = (origin, rings, format) =>
  rings.map((metres) => ({
    key: `ring ${metres}`,
    point: pointAt(origin, metres, 0),
    anchor: 'bottom',
    element: <RingLabel text={format.distance(metres)} />,
  }));

/** The rings and markers that every kind of map shows for these rows at this scale. */
export function useMapMarkers({ origin, rows, scale, selected, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();

  const { pins, rings } = useMemo(
    () => ({
      pins: groupPins(origin, rows, scale, (some) =>
        getPinWidth(getPinContent(some, t, format), fontScale),
      ),
      rings: getRingRadii(Math.max(0, ...rows.map((row) => row.distanceM)), scale),
    }),
    [origin, rows, scale, t, format, fontScale],
  );

  function buildPinMarker({ rows: members, width, anchor }) {
    const [first] = members;
    const face = getPinContent(members, t, format);
    const spoken = [
      members.length === 1 && first.title,
      face.text,
      face.boosted && t('common.boosted'),
      format.distance(first.distanceM),
    ];
    // Each further tap on a group moves on to its next row.
    const next = members[(members.indexOf(selected) + 1) % members.length];
    const element = (
      <Pin
        {...face}
        width={width}
        anchor={anchor}
        label={spoken.filter(Boolean).join(', ')}
        selected={members.includes(selected)}
        onPress={() => onSelect(next)}
      />
    );
    return { key: first.id, point: first.branch, anchor, element };
  }

  const dot = <OriginDot label={t('places.map.origin')} />;
  return {
    rings,
    markers: [
      ...buildRingMarkers(origin, rings, format),
      { key: 'origin', point: origin, anchor: 'center', element: dot },
      ...pins.map(buildPinMarker),
    ],
    group: pins.find((pin) => pin.rows.includes(selected))?.rows,
  };
}
