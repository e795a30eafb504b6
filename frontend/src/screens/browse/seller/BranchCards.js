import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BranchActions } from '../../../components/branch/BranchActions';
import { OpenStatus } from '../../../components/branch/OpenStatus';
import { WeeklyHours } from '../../../components/branch/WeeklyHours';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Distance } from '../../../components/results/RowParts';
import { Tag } from '../../../components/Tag';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { space, TOUCH_SIZE } from '../../../constants/theme';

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
    <Card gap="xs" style={styles.card}>
      <BranchSummary branch={branch} />
      <WeeklyHours branch={branch} />
      <BranchActions branch={branch} business={business} />
    </Card>
  );
}

/** A branch that a tap makes the chosen one. */
export function BranchOptionCard({ branch, business, onChoose }) {
  return (
    <Card gap="xs" style={styles.card}>
      <Tap onPress={() => onChoose(branch.id)} style={styles.summary}>
        <BranchSummary branch={branch} hasChevron />
        {!branch.schedule && <WeeklyHours branch={branch} />}
      </Tap>
      <BranchActions branch={branch} business={business} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  summary: { gap: space.xs, minHeight: TOUCH_SIZE },
});
