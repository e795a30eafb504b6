import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useChatThread } from '../../hooks/useChatThread';
import { useOpenConversationQuery } from '../../services/chatApi';
import { Messages } from './Messages';
import { ThreadMenu } from './ThreadMenu';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useChatWording } from './useChatWording';

function Waiting({ error, retry }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.chat')} scroll={Boolean(error)}>
      {error ? <FailedState error={error} retry={retry} /> : <ThreadSkeleton />}
    </Screen>
  );
}

/** Finds the thread of a business, offer or order, and makes it the screen's own link. */
function Opening({ subject, navigation }) {
  const { currentData, isFetching, error, refetch } = useOpenConversationQuery(subject);
  useEffect(() => {
    if (currentData) navigation.replaceParams({ conversationId: currentData.id });
  }, [navigation, currentData]);
  return <Waiting error={!isFetching && error} retry={refetch} />;
}

function Thread({ id }) {
  const { t } = useTranslation();
  const { otherParty } = useChatWording();
  const thread = useChatThread(id);
  const { conversation, isGone, bubbles, error, retry } = thread;
  if (!conversation || (isGone && bubbles.length === 0)) {
    return <Waiting error={error} retry={retry} />;
  }

  const { name, about, verified } = otherParty(conversation);
  return (
    <Screen
      title={name}
      subtitle={verified ? t('common.verified') : about}
      action={!isGone && <ThreadMenu conversation={conversation} name={name} />}
      scroll={false}
    >
      <Messages thread={thread} name={name} />
    </Screen>
  );
}

export function ChatScreen({ route: { params }, navigation }) {
  const id = params?.conversationId;
  if (id) return <Thread key={id} id={id} />;
  const subject = pick(params, 'businessId', 'offerId', 'orderId');
  if (Object.keys(subject).length !== 1) return <Waiting error={{ code: 'not_found' }} />;
  return <Opening subject={subject} navigation={navigation} />;
}
