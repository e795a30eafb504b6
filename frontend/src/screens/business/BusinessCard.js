import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Avatar } from '../../components/Pictures';
import { SellerName } from '../../components/results/RowParts';
import { Text } from '../../components/Text';

export function BusinessCard({ business, ...card }) {
  const { t } = useTranslation();
  const counts = [
    t('business.branchCount', { count: business.branchCount }),
    t('business.productCount', { count: business.productCount }),
  ];
  return (
    <Card {...card}>
      <Row gap="md">
        <Avatar name={business.name} url={business.logoUrl} />
        <Stack gap="none" grow>
          <SellerName business={business} variant="heading" />
          <Text variant="small" tone="muted">
            {counts.join(' · ')}
          </Text>
        </Stack>
        {card.onPress && <Icon name="settings-outline" size={22} tone="accent" />}
      </Row>
    </Card>
  );
}
