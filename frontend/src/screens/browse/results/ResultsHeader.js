import { memo } from 'react';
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
import { useResultParams } from './useResultParams';

const VIEWS = ['list', 'map'];

const PositionAndView = memo(function PositionAndView({ view, onChange }) {
  const { t } = useTranslation();
  return (
    <Row spread>
      <PositionBar />
      <HeaderToggle
        label={t('browse.show')}
        options={VIEWS.map((value) => ({ value, label: t(`browse.${value}`) }))}
        value={view}
        onChange={(value) => onChange({ view: value })}
      />
    </Row>
  );
});

export function ResultsHeader({ isPreloaded }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { search, view, isBlank, setParams } = useResultParams();
  const scope = search.category && t(`common.categories.${search.category}`);

  function submitQuery(q) {
    setParams({ q });
    if (q) dispatch(searched(q));
  }

  return (
    <HeaderBand style={styles.band}>
      <Row gap="none">
        <BackButton />
        <SearchInput
          query={search.q}
          label={t('browse.search')}
          placeholder={scope && t('browse.searchIn', { scope })}
          shouldFocus={isBlank && !isPreloaded}
          emptyAction={<PhotoSearchButton />}
          onChange={(q) => setParams(q ? { q } : { q, photoUrl: undefined })}
          onSubmit={submitQuery}
        />
      </Row>

      <PositionAndView view={view} onChange={setParams} />
    </HeaderBand>
  );
}

const styles = StyleSheet.create({ band: { gap: space.xs, paddingBottom: space.sm } });
