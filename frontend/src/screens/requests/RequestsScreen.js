import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { RequestSummary } from '../../components/requests/RequestSummary';
import { Screen } from '../../components/Screen';
import { useMyRequestsInfiniteQuery } from '../../services/requestsApi';

export function RequestsScreen({ navigation }) {
  const { t } = useTranslation();
  const start = () => navigation.navigate('NewRequest');
  return (
    <Screen
      title={t('requests.mine')}
      scroll={false}
      footer={<Button icon="add" label={t('requests.new')} onPress={start} />}
    >
      <PagedList
        query={useMyRequestsInfiniteQuery()}
        renderItem={({ item }) => <RequestSummary request={item} />}
        empty={
          <EmptyState
            icon="megaphone"
            title={t('requests.none.title')}
            text={t('requests.none.text')}
          />
        }
      />
    </Screen>
  );
}
