import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Avatar } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAcceptInvitationMutation, useRemoveMemberMutation } from '../../services/ordersApi';

export function InvitationCard({ invitation, onAccepted }) {
  const { t } = useTranslation();
  const [accept, { isLoading: isAccepting }] = useAcceptInvitationMutation();
  const [decline, { isLoading: isDeclining }] = useRemoveMemberMutation();
  const answer = useAction(async (agrees) => {
    await (agrees ? accept : decline)(invitation).unwrap();
    if (agrees) onAccepted?.();
  });

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar name={invitation.businessName} />
        <Stack gap="none" grow>
          <Text variant="strong">
            {t('orders.invitation.title', { name: invitation.businessName })}
          </Text>
          <Text variant="small" tone="muted">
            {t('orders.invitation.text')}
          </Text>
        </Stack>
      </Row>
      <ErrorNotice {...answer} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('orders.invitation.decline')}
          busy={isDeclining}
          onPress={() => answer.run(false)}
        />
        <Button
          grow
          label={t('orders.invitation.accept')}
          busy={isAccepting}
          onPress={() => answer.run(true)}
        />
      </Row>
    </Card>
  );
}
