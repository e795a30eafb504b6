import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Avatar } from '../../components/Pictures';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useTimeAgo } from '../../hooks/useTimeAgo';

export function ApplicationCard({ application, onPress, children }) {
  const { t } = useTranslation();
  const { businessName, previousName, logoUrl, docUrls, createdAt } = application;
  const age = useTimeAgo(createdAt);
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={businessName} url={logoUrl} />
        <Stack gap="none" grow>
          <Row wrap gap="xs">
            <Text variant="strong">{businessName}</Text>
            {Boolean(previousName) && <Tag tint="gold" label={t('verification.review.renamed')} />}
          </Row>
          <Text variant="small" tone="muted">
            {t('verification.review.files', { count: docUrls.length })} · {age}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {children}
    </Card>
  );
}
