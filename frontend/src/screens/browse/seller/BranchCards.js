import { useTranslation } from 'react-i18next';
import { BranchActions } from '../../../components/branch/BranchActions';
import { OpenStatus } from '../../../components/branch/OpenStatus';
import { WeeklyHours } from '../../../components/branch/WeeklyHours';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Distance } from '../../../components/results/RowParts';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

function BranchSummary({ branch, hasChevron }) {
  const { t } = useTranslation();
  return (
    <>
      <Row spread>
        <Text variant="strong" grow>
          {branch.name}
        </Text>
        {branch.soldOut && <Tag tint="gold" label={t('browse.product.soldOut')} />}
        {branch.distanceM !== null && <Distance metres={branch.distanceM} />}
        {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
      </Row>
      {Boolean(branch.address) && (
        <Text variant="small" tone="muted">
          {branch.address}
        </Text>
      )}
      <OpenStatus branch={branch} />
    </>
  );
}

/** The branch that a page is shown from, with its week and the ways to reach it. */
export function ChosenBranchCard({ branch, business }) {
  return (
    <Card gap="xs">
      <BranchSummary branch={branch} />
      <WeeklyHours branch={branch} />
      <BranchActions branch={branch} business={business} />
    </Card>
  );
}

/** A branch that a tap makes the chosen one. */
export function BranchOptionCard({ branch, onChoose }) {
  return (
    <Card gap="xs" onPress={() => onChoose(branch.id)}>
      <BranchSummary branch={branch} hasChevron />
      {!branch.schedule && <WeeklyHours branch={branch} />}
    </Card>
  );
}
