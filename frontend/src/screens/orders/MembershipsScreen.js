import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useMembershipsInfiniteQuery } from '../../services/ordersApi';
import { InvitationCard } from './InvitationCard';
import { RemovableMember } from './RemovableMember';

function Membership({ member }) {
  const { t } = useTranslation();
  const name = member.businessName;
  if (member.status === 'invited') return <InvitationCard invitation={member} />;
  return (
    <RemovableMember
      member={member}
      name={name}
      removeLabel={t('orders.memberships.leave', { name })}
      question={{
        title: t('orders.memberships.leaveTitle', { name }),
        text: t('orders.memberships.leaveText'),
        action: t('orders.memberships.leaveAction'),
      }}
    />
  );
}

/** The businesses that a courier carries for. */
export function MembershipsScreen() {
  const { t } = useTranslation();
  const query = useMembershipsInfiniteQuery();
  return (
    <Screen scroll={false} title={t('orders.memberships.title')}>
      <PagedList
        query={query}
        renderItem={({ item }) => <Membership member={item} />}
        empty={
          <EmptyState
            icon="storefront"
            title={t('orders.memberships.none')}
            text={t('orders.memberships.noneText')}
          />
        }
      />
    </Screen>
  );
}
