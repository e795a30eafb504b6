import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { BackButton, HeaderBand } from '../../../components/Header';
import { HeaderToggle } from '../../../components/HeaderToggle';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { MovedNotice } from '../../../components/position/MovedNotice';
import { PositionBar } from '../../../components/position/PositionBar';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { Screen } from '../../../components/Screen';
import { space } from '../../../constants/theme';
import { usePosition } from '../../../hooks/usePosition';
import { useSearch } from '../../../hooks/useSearch';
import { searched } from '../../../store/searchHistorySlice';
import { SavedNotice } from '../SavedNotice';
import { WayOn } from '../WayOn';
import { FilterBar } from './FilterBar';
import { RecentSearches } from './RecentSearches';
import { ResultList } from './ResultList';
import { ResultMapView } from './ResultMapView';
import { SearchInput } from './SearchInput';
import { NO_FILTERS, useResultParams } from './useResultParams';

export function ResultsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { status } = usePosition();
  const { search, view, isBlank, change } = useResultParams();
  const query = useSearch(search);
  const pages = query.currentData?.pages ?? [];
  const hasRows = pages[0]?.items.length > 0;

  // Words are remembered once they are sent or lead somewhere, never half typed.
  const remember = (words) => words && dispatch(searched(words));
  const onLeave = useEffectEvent(() => hasRows && remember(search.q));
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);

  // Choosing a recent search starts the text box afresh with those words.
  const [timesRecalled, setTimesRecalled] = useState(0);
  function recall(q) {
    change({ q });
    setTimesRecalled(timesRecalled + 1);
  }

  const header = (
    <HeaderBand style={styles.band}>
      <Row gap="none">
        <BackButton />
        <SearchInput
          key={timesRecalled}
          search={search}
          autoFocus={isBlank}
          onChange={(q) => change({ q })}
          onSubmit={remember}
        />
      </Row>
      <Row spread>
        <PositionBar />
        <HeaderToggle
          label={t('browse.show')}
          options={['list', 'map'].map((value) => ({ value, label: t(`browse.${value}`) }))}
          value={view}
          onChange={(chosen) => change({ view: chosen })}
        />
      </Row>
    </HeaderBand>
  );

  const notices = (
    <>
      <MovedNotice />
      {query.saved && <SavedNotice saved={query.saved} />}
      {Boolean(pages[0]?.searchedFor) && (
        <Notice
          role="status"
          icon="sparkles-outline"
          text={t('browse.searchedFor', { words: pages[0].searchedFor })}
        />
      )}
    </>
  );

  const isFiltered = Object.keys(NO_FILTERS).some((name) => search[name] !== undefined);
  const wayOn = {
    search,
    wider: pages.at(-1)?.wider,
    onWiden: (radiusKm) => change({ radiusKm }),
    onClearFilters: isFiltered ? () => change(NO_FILTERS) : undefined,
  };

  return (
    <Screen header={header} scroll={false}>
      <FilterBar search={search} compact={view === 'map'} onChange={change} />
      {view === 'map' && hasRows ? (
        <ResultMapView query={query} notices={notices} />
      ) : (
        <ResultList
          query={query}
          header={
            <>
              {!search.q && !isFiltered && !search.businessId && (
                <RecentSearches onChoose={recall} />
              )}
              {notices}
            </>
          }
          waiting={status === 'needed' && <PositionNeeded />}
          empty={<WayOn isEmpty {...wayOn} />}
          end={!query.saved && <WayOn {...wayOn} />}
          onScrollBeginDrag={Keyboard.dismiss}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ band: { gap: space.xs, paddingBottom: space.sm } });
