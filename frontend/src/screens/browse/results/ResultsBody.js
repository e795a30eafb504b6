import { useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { TextButton } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { MovedNotice } from '../../../components/position/MovedNotice';
import { useSearch } from '../../../hooks/useSearch';
import { searched } from '../../../store/searchHistorySlice';
import { getMatches, getWiderMatch, hasRelatedRows } from '../../../utils/searchPages';
import { SavedNotice } from '../SavedNotice';
import { EndOfMatches, NoExactMatch, NoResults } from '../SearchFallbackActions';
import { FilterBar } from './FilterBar';
import { IsPreloadedContext } from './IsPreloadedContext';
import { RecentSearches } from './RecentSearches';
import { ResultList } from './ResultList';
import { ResultMapView } from './ResultMapView';
import { useIsQuerySettled } from './useIsQuerySettled';
import { hasFilters, NO_FILTERS, useResultParams } from './useResultParams';

/** Adds `query` to the search history when the buyer leaves the screen, unless it is falsy. */
function useSaveQueryOnBlur(query) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const saveQuery = useEffectEvent(() => query && dispatch(searched(query)));
  useEffect(() => navigation.addListener('blur', () => saveQuery()), [navigation]);
}

/** The filters and the results, as a list or on a map. */
export function ResultsBody() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPreloaded = useContext(IsPreloadedContext);
  const { search, view, photoUrl, setParams } = useResultParams();
  const isSettled = useIsQuerySettled(search.q);
  const query = useSearch(search, { isCacheable: isSettled, skip: isPreloaded });
  const data = query.latestData;
  const firstPage = data?.pages[0];
  const hasMatches = getMatches(data).length > 0;
  const isFiltered = hasFilters(search);
  useSaveQueryOnBlur(firstPage?.items.length > 0 && search.q);

  // Reads the params when called, so that the memoized rows don't depend on them.
  const openSellerResults = useCallback(
    ({ id: businessId }) => {
      const { params } = navigation.getState().routes.at(-1);
      navigation.push('Results', { ...params, type: 'items', businessId });
    },
    [navigation],
  );

  const notices = (
    <>
      <MovedNotice position={query.position} />
      {query.saved && <SavedNotice saved={query.saved} />}
      {Boolean(firstPage?.searchedFor) && (
        <Notice
          role="status"
          icon="sparkles-outline"
          text={t('browse.searchedFor', { words: firstPage.searchedFor })}
        />
      )}
    </>
  );

  const fallbackProps = {
    search,
    photoUrl,
    wider: getWiderMatch(data),
    onWiden: (radiusKm) => setParams({ radiusKm }),
  };
  const AboveRelated = hasMatches ? EndOfMatches : NoExactMatch;
  const showsMap = view === 'map' && hasMatches;
  // Saved rows, and the previous search's while this one loads, may have had more pages.
  const isLive = Boolean(query.currentData) && !query.saved;

  return (
    <>
      <FilterBar search={search} conditions={firstPage?.conditions ?? []} onChange={setParams} />

      {showsMap ? (
        <ResultMapView query={query} notices={notices} />
      ) : (
        <ResultList
          query={query}
          header={
            <>
              {!search.q && !isFiltered && !search.businessId && (
                <RecentSearches onChoose={(q) => setParams({ q })} />
              )}
              {notices}
            </>
          }
          aboveRelated={<AboveRelated {...fallbackProps} />}
          empty={
            <NoResults {...fallbackProps}>
              {isFiltered && (
                <TextButton
                  label={t('browse.filters.clear')}
                  onPress={() => setParams(NO_FILTERS)}
                />
              )}
            </NoResults>
          }
          end={isLive && !hasRelatedRows(data) && <EndOfMatches {...fallbackProps} />}
          onMoreFromSeller={openSellerResults}
        />
      )}
    </>
  );
}
