import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { FailedState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useChatThread } from '../../hooks/useChatThread';
import { useMe } from '../../hooks/useSession';
import { useOpenConversationQuery } from '../../services/chatApi';
import { draftChanged } from '../../store/outboxSlice';
import { Messages } from './Messages';
import { ThreadMenu } from './ThreadMenu';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useChatWording } from './useChatWording';

function ThreadPlaceholder({ error, retry, ...headerProps }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.chat')} scroll={Boolean(error)} {...headerProps}>
      {error ? <FailedState error={error} retry={retry} /> : <ThreadSkeleton />}
    </Screen>
  );
}

/**
 * Finds the thread of a business, offer or order, and replaces the route's params with its id.
 * The product that the chat was opened from is attached to the draft.
 */
function ThreadResolver({ subject, navigation }) {
  const { currentData, isFetching, error, refetch } = useOpenConversationQuery(subject);
  const dispatch = useDispatch();
  const { id: senderId } = useMe();
  useEffect(() => {
    if (!currentData) return;
    const { id: conversationId, product } = currentData;
    dispatch(draftChanged({ senderId, conversationId, product }));
    navigation.replaceParams({ conversationId });
  }, [dispatch, navigation, senderId, currentData]);
  return <ThreadPlaceholder error={!isFetching && error} retry={refetch} />;
}

function Thread({ id }) {
  const { t } = useTranslation();
  const { getOtherParty } = useChatWording();
  const thread = useChatThread(id);
  const { conversation, isGone, bubbles, error, retry } = thread;
  if (!conversation) return <ThreadPlaceholder error={error} retry={retry} />;

  const { name, about, verified } = getOtherParty(conversation);
  // The other participant can still be blocked after staff have closed the chat.
  const hasMenu = !isGone || conversation.hiddenByStaff;
  const headerProps = {
    title: name,
    subtitle: verified ? t('common.verified') : about,
    action: hasMenu && <ThreadMenu conversation={conversation} name={name} />,
  };
  if (isGone && bubbles.length === 0) return <ThreadPlaceholder error={error} {...headerProps} />;
  return (
    <Screen scroll={false} {...headerProps}>
      <Messages thread={thread} name={name} />
    </Screen>
  );
}

export function ChatScreen({ route: { params }, navigation }) {
  const id = params?.conversationId;
  if (id) return <Thread key={id} id={id} />;
  const subject = pick(params, 'businessId', 'offerId', 'orderId');
  if (Object.keys(subject).length !== 1) return <ThreadPlaceholder error={{ code: 'not_found' }} />;
  return (
    <ThreadResolver subject={{ ...subject, productId: params.productId }} navigation={navigation} />
  );
}
