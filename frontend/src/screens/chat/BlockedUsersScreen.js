import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useBlocksInfiniteQuery, useDeleteBlockMutation } from '../../services/chatApi';

function BlockRow({ block }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [deleteBlock] = useDeleteBlockMutation();
  const unblock = useAction(() => deleteBlock(block.id).unwrap());
  const name = block.name || t('common.buyer');
  return (
    <PersonRow
      name={name}
      detail={
        block.createdAt && t('chat.blockedList.since', { date: format.date(block.createdAt) })
      }
      end={
        <TextButton
          label={t('chat.unblock')}
          aria-label={t('chat.blockedList.unblock', { name })}
          disabled={unblock.busy}
          onPress={unblock.run}
        />
      }
    >
      <ErrorNotice {...unblock} />
    </PersonRow>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlocksInfiniteQuery();
  return (
    <Screen scroll={false} title={t('chat.blockedList.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <BlockRow block={item} />}
        empty={
          <EmptyState
            icon="ban"
            title={t('chat.blockedList.none')}
            text={t('chat.blockedList.noneText')}
          />
        }
      />
    </Screen>
  );
}
