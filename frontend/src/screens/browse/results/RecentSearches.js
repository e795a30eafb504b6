import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { TextButton } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { Section } from '../../../components/Section';
import { recentCleared, searched } from '../../../store/searchHistorySlice';

export function RecentSearches({ onChoose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recent = useSelector((state) => state.searchHistory.recent);
  if (recent.length === 0) return null;

  function chooseQuery(query) {
    dispatch(searched(query));
    onChoose(query);
  }

  return (
    <Section
      title={t('browse.recent')}
      action={
        <TextButton label={t('browse.clearRecent')} onPress={() => dispatch(recentCleared())} />
      }
    >
      <Row wrap style={styles.chips}>
        {recent.map((query) => (
          <Chip key={query} icon="time-outline" label={query} onPress={() => chooseQuery(query)} />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
