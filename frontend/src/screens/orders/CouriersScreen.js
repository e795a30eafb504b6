import { invitationSchema } from '@askaround/common/schemas/orders';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useInviteCourierMutation, useMembersInfiniteQuery } from '../../services/ordersApi';
import { RemovableMember } from './RemovableMember';

function InviteForm({ businessId }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [invite] = useInviteCourierMutation();
  const form = useSchemaForm({
    schema: invitationSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      const { status } = await invite({ businessId, email }).unwrap();
      toast(t(`orders.couriers.sent.${status}`, { email }));
      form.reset();
    },
  });
  useLeaveGuard(form);

  return (
    <Card gap="md">
      <TextField
        form={form}
        name="email"
        label={t('orders.couriers.email')}
        hint={t('orders.couriers.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} icon="mail-outline" label={t('orders.couriers.invite')} />
    </Card>
  );
}

function Courier({ member }) {
  const { t } = useTranslation();
  const name = member.name || member.email;
  return (
    <RemovableMember
      member={member}
      name={name}
      detail={
        member.status === 'invited' ? t('orders.couriers.waiting') : member.name && member.email
      }
      removeLabel={t('orders.couriers.remove', { name })}
      question={{
        title: t('orders.couriers.removeTitle', { name }),
        text: t(`orders.couriers.removeText.${member.status}`),
        action: t('common.remove'),
      }}
    />
  );
}

export function CouriersScreen({ route }) {
  const { t } = useTranslation();
  const { businessId } = route.params;
  const query = useMembersInfiniteQuery({ businessId });
  return (
    <Screen scroll={false} title={t('orders.couriers.title')}>
      <PagedList
        query={query}
        header={<InviteForm businessId={businessId} />}
        renderItem={({ item }) => <Courier member={item} />}
        empty={
          <EmptyState
            icon="bicycle"
            title={t('orders.couriers.none')}
            text={t('orders.couriers.noneText')}
          />
        }
      />
    </Screen>
  );
}
