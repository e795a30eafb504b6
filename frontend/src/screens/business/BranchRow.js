import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OpenStatusText, useOpenStatus } from '../../components/branch/OpenStatus';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { Tile } from '../../components/Pictures';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { CardFooter } from './CardFooter';

export const BranchRow = memo(function BranchRow({ branch, onEdit, onEditClosure, onRemove }) {
  const { t } = useTranslation();
  const status = useOpenStatus(branch);
  const { name, address, phone, hours } = branch;
  const isClosed = status?.state === 'temporarilyClosed';
  const closureAction = t(isClosed ? 'business.closure.edit' : 'business.closure.open');
  const details = [address, phone, !status && (hours || t('business.branches.noHours'))];
  return (
    <Card gap="none" style={styles.card}>
      <Tap onPress={() => onEdit(branch.id)} style={styles.main}>
        <Tile icon="location" tint={isClosed ? 'grey' : 'teal'} size={48} />
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          {details.some(Boolean) && (
            <Text variant="small" tone="muted" lines={4}>
              {details.filter(Boolean).join('\n')}
            </Text>
          )}
          <OpenStatusText status={status} />
        </Stack>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Tap>
      <CardFooter>
        <TextButton
          icon="calendar-outline"
          label={closureAction}
          aria-label={`${closureAction}, ${name}`}
          onPress={() => onEditClosure(branch)}
        />
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={t('business.removal.open', { name })}
          onPress={() => onRemove(branch)}
          style={styles.remove}
        />
      </CardFooter>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  remove: { marginRight: -space.md },
});
