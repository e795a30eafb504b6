import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useMyRequestsInfiniteQuery } from '../../services/requestsApi';
import { itemsOf } from '../../utils/pages';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { Deferred } from '../Deferred';
import { FailedSection } from '../Notice';
import { Section } from '../Section';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { RequestSummary } from './RequestSummary';

const MAX_CARD_COUNT = 5;
const SKELETON = <Skeleton rows={1} />;

function Cards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, error, isFetching, refetch } = useMyRequestsInfiniteQuery();
  if (!data && error && !isFetching) return <FailedSection error={error} retry={refetch} />;
  if (!data) return SKELETON;

  const requests = itemsOf(data).slice(0, MAX_CARD_COUNT);
  if (requests.length === 0) {
    return (
      <Card gap="xs">
        <Text variant="strong">{t('requests.none.title')}</Text>
        <Text variant="small" tone="muted">
          {t('requests.none.text')}
        </Text>
      </Card>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {requests.map((request) => (
        <RequestSummary key={request.id} request={request} compact style={styles.card} />
      ))}
      <TextButton
        label={t('requests.all')}
        iconAfter="chevron-forward"
        onPress={() => navigation.navigate('Requests')}
      />
    </ScrollView>
  );
}

/** "My requests" on Home. */
export function RequestsStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openForm = () => navigation.navigate('NewRequest');
  return (
    <Section
      title={t('requests.mine')}
      action={<TextButton icon="add" label={t('requests.new')} onPress={openForm} />}
    >
      <Deferred fallback={SKELETON}>
        <Cards />
      </Deferred>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Runs to the screen's edges, with room for the cards' shadows.
  strip: { marginHorizontal: -space.lg, marginTop: -space.xs, marginBottom: -space.sm },
  cards: {
    gap: space.sm + 2,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  card: { width: 236, paddingVertical: space.md },
});
