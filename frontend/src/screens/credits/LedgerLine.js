import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { Tile } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';

const TILE_BY_KIND = {
  topup: { icon: 'add', tint: 'teal' },
  referral: { icon: 'people', tint: 'purple' },
  refund: { icon: 'arrow-undo', tint: 'blue' },
  boost: { icon: 'flash', tint: 'orange' },
  raise: { icon: 'arrow-up', tint: 'orange' },
};

function describeSubject(t, { kind, reason, note, title, refId, userId }) {
  if (reason || kind === 'topup') return note;
  if (kind === 'referral') return t(`credits.subjects.${refId === userId ? 'joined' : 'invited'}`);
  // Release 1.0.0 stored no titles, so those of products that it deleted are lost.
  return title ?? t('credits.subjects.deleted');
}

export const LedgerLine = memo(function LedgerLine({ line }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, reason, amount, businessName, createdAt } = line;
  const subject = describeSubject(t, line);
  return (
    <Card accessible style={styles.line}>
      <Row gap="md">
        <Tile {...TILE_BY_KIND[kind]} size={40} />
        <Stack gap="none" grow>
          <Text variant="strong">{t(`credits.kinds.${reason ?? kind}`)}</Text>
          {Boolean(subject) && (
            <Text variant="small" lines={kind === 'raise' ? 2 : undefined}>
              {subject}
            </Text>
          )}
          {Boolean(businessName) && (
            <Text variant="small" tone="muted">
              {businessName}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {format.date(createdAt, 'PPp')}
          </Text>
        </Stack>
        <Text variant="price" tone={amount > 0 ? 'accent' : 'text'}>
          {(amount > 0 ? '+' : '−') + format.number(Math.abs(amount))}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ line: { padding: space.md, paddingRight: space.lg } });
