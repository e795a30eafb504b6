import { placeWords } from '@askaround/common/placeWords';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { space } from '../../constants/theme';
import { useHomeArea } from '../../hooks/useHomeArea';
import { useTowns } from '../../hooks/useTowns';
import { findLargestTowns, formatRegion } from '../../utils/towns';
import { searchTowns } from '../../utils/townSearch';
import { Menu } from '../Menu';
import { ErrorNotice, Notice } from '../Notice';
import { Text } from '../Text';
import { DropPinRow, ShowMoreButton, TownInput, TownRow, TownsCredit } from './TownSearchParts';

// As many as show above a keyboard. Drawing more slows every keystroke.
const INITIAL_ROW_COUNT = 5;
const SUGGESTIONS = { radiusM: 50_000, count: INITIAL_ROW_COUNT };

/**
 * A search box over the bundled towns. Its children and the towns around the user show until
 * something is typed. With `onDropPin`, results also offer a pin, for a place that the list lacks.
 */
export function TownSearch({ autoFocus, onPick, onDropPin, children }) {
  const { t, i18n } = useTranslation();
  const { towns, failed, retry } = useTowns();
  const [text, setText] = useState('');
  const home = useHomeArea(towns);
  const isSearching = placeWords(text).length > 0;
  const matches = useMemo(() => {
    if (!towns) return [];
    if (isSearching) return searchTowns(towns, text, home);
    return home.point ? findLargestTowns(towns, home.point, SUGGESTIONS) : [];
  }, [towns, isSearching, text, home]);
  const [expandedText, setExpandedText] = useState(null);
  const visibleMatches = text === expandedText ? matches : matches.slice(0, INITIAL_ROW_COUNT);
  const hasLocalMatch = matches.some((town) => town.isLocalMatch);

  const showAllMatches = useLatestCallback(() => setExpandedText(text));
  const pickOnlyMatch = useLatestCallback(() => {
    if (isSearching && matches.length === 1) onPick(matches[0]);
  });

  // The key lets this row move above or below the matches without remounting.
  const dropPinRow = isSearching && onDropPin && <DropPinRow key="pin" onPress={onDropPin} />;

  return (
    <>
      <TownInput autoFocus={autoFocus} onChangeText={setText} onSubmitEditing={pickOnlyMatch} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {failed && (
          <ErrorNotice
            error={{ message: t('places.towns.failed'), canRetry: true }}
            retry={retry}
          />
        )}
        {!isSearching && children}
        {!isSearching && matches.length > 0 && (
          <Text variant="label" tone="muted" role="heading" aria-level={3}>
            {t('places.towns.suggested')}
          </Text>
        )}
        {isSearching && !failed && matches.length === 0 && (
          <Notice
            role="status"
            tint="grey"
            text={t(towns ? 'places.towns.none' : 'common.loading')}
          />
        )}
        {!hasLocalMatch && dropPinRow}
        {matches.length > 0 && (
          <Menu>
            {visibleMatches.map((town, rank) => (
              // Keyed by rank, so that a keystroke rewrites the rows instead of remounting them.
              <TownRow
                key={rank}
                name={town.name}
                lat={town.lat}
                lng={town.lng}
                region={formatRegion(town, i18n.language)}
                onPick={onPick}
              />
            ))}
          </Menu>
        )}
        {visibleMatches.length < matches.length && <ShowMoreButton onPress={showAllMatches} />}
        {hasLocalMatch && dropPinRow}
        <TownsCredit />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md } });
