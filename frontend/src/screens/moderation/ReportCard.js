import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Tile } from '../../components/Pictures';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useTimeAgo } from '../../hooks/useTimeAgo';

const ICON_BY_SUBJECT = {
  product: 'pricetag',
  business: 'storefront',
  request: 'megaphone',
  conversation: 'chatbubbles',
};

export function ReportCard({ report, onPress, children }) {
  const { t } = useTranslation();
  const { subject, title, reason, hidden, suspended, createdAt } = report;
  const subjectName = t(`moderation.subjects.${subject}`);
  const age = useTimeAgo(createdAt);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Tile icon={ICON_BY_SUBJECT[subject]} tint="grey" size={48} />
        <Stack gap="xs" grow>
          <Text variant="strong" lines={onPress ? 2 : undefined}>
            {title || subjectName}
          </Text>
          <Text variant="small" tone="muted">
            {subjectName} · {age}
          </Text>
          <Row wrap gap="xs">
            <Tag tint="gold" label={t(`moderation.reasons.${reason}`)} />
            {hidden && <Tag tint="red" label={t('moderation.review.hidden')} />}
            {suspended && <Tag tint="red" label={t('moderation.actions.suspend.done')} />}
          </Row>
        </Stack>
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {children}
    </Card>
  );
}
