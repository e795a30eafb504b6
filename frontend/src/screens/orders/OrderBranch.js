import { useTranslation } from 'react-i18next';
import { BranchActions } from '../../components/branch/BranchActions';
import { OpenStatus } from '../../components/branch/OpenStatus';
import { WeeklyHours } from '../../components/branch/WeeklyHours';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function OrderBranch({ branch, business }) {
  const { t } = useTranslation();
  return (
    <Section title={t('orders.branch')}>
      <Card>
        <Stack gap="xs">
          <Text variant="strong">{branch.name}</Text>
          {Boolean(branch.address) && <Text selectable>{branch.address}</Text>}
          <OpenStatus branch={branch} />
        </Stack>
        <WeeklyHours branch={branch} />
        <BranchActions branch={branch} business={business} />
      </Card>
    </Section>
  );
}
