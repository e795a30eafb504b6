import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Tile } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { useFormat } from '../../hooks/useFormat';

export const TILE_BY_ACTION = {
  dismiss: { icon: 'checkmark', tint: 'grey' },
  hide: { icon: 'eye-off', tint: 'red' },
  unhide: { icon: 'eye', tint: 'teal' },
  suspend: { icon: 'ban', tint: 'red' },
  restore: { icon: 'arrow-undo', tint: 'teal' },
};

/** One decision by staff. Only reviewers get its `reviewerEmail`. */
export function DecisionCard({
  decision: { action, subject, title, reason, reviewerEmail, createdAt },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card accessible>
      <Row gap="md">
        <Tile {...TILE_BY_ACTION[action]} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`moderation.actions.${action}.done`)}</Text>
          <Text variant="small" lines={2}>
            {[t(`moderation.subjects.${subject}`), title].filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Row>
      {Boolean(reason) && <Text>{reason}</Text>}
      <Text variant="small" tone="muted">
        {[format.date(createdAt, 'PPp'), reviewerEmail].filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
