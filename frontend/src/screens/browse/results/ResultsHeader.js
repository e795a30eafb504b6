import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { BackButton, HeaderBand } from '../../../components/Header';
import { HeaderToggle } from '../../../components/HeaderToggle';
import { Row } from '../../../components/Layout';
import { PositionBar } from '../../../components/position/PositionBar';
import { space } from '../../../constants/theme';
import { searched } from '../../../store/searchHistorySlice';
import { SearchInput } from '../SearchInput';
import { PhotoSearchButton } from '../SearchPill';
import { IsPreloadedContext } from './IsPreloadedContext';
import { useResultParams } from './useResultParams';

const VIEWS = ['list', 'map'];

function QueryInput() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isPreloaded = useContext(IsPreloadedContext);
  const { search, isBlank, setParams } = useResultParams();
  const scope = search.category && t(`common.categories.${search.category}`);

  function submitQuery(q) {
    setParams({ q });
    if (q) dispatch(searched(q));
  }

  return (
    <SearchInput
      query={search.q}
      label={t('browse.search')}
      placeholder={scope && t('browse.searchIn', { scope })}
      shouldFocus={isBlank && !isPreloaded}
      emptyAction={<PhotoSearchButton />}
      onChange={(q) => setParams(q ? { q } : { q, photoUrl: undefined })}
      onSubmit={submitQuery}
    />
  );
}

// Memoized, since every change of the params re-renders `ViewToggle`.
const ViewOptions = memo(function ViewOptions({ view, onChange }) {
  const { t } = useTranslation();
  return (
    <HeaderToggle
      label={t('browse.show')}
      options={VIEWS.map((value) => ({ value, label: t(`browse.${value}`) }))}
      value={view}
      onChange={(value) => onChange({ view: value })}
    />
  );
});

function ViewToggle() {
  const { view, setParams } = useResultParams();
  return <ViewOptions view={view} onChange={setParams} />;
}

export function ResultsHeader() {
  return (
    <HeaderBand style={styles.band}>
      <Row gap="none">
        <BackButton />
        <QueryInput />
      </Row>
      <Row spread>
        <PositionBar />
        <ViewToggle />
      </Row>
    </HeaderBand>
  );
}

const styles = StyleSheet.create({ band: { gap: space.xs, paddingBottom: space.sm } });
