import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OwnerGate } from '../../components/business/OwnerGate';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Tile } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useBranchesNearInfiniteQuery, useBusinessNearQuery } from '../../services/searchApi';
import { FindBox } from './FindBox';
import { RemoveBranchSheet } from './RemoveBranchSheet';

function BranchRow({ branch, onEdit, onRemove }) {
  const { t } = useTranslation();
  const { name, address, hours } = branch;
  const details = [address, hours].filter(Boolean).join('\n');
  return (
    <Card gap="none" style={styles.card}>
      <Tap onPress={onEdit} style={styles.main}>
        <Tile icon="location" tint="teal" size={48} />
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          {Boolean(details) && (
            <Text variant="small" tone="muted" lines={4}>
              {details}
            </Text>
          )}
        </Stack>
      </Tap>
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={t('business.removal.open', { name })}
        onPress={onRemove}
      />
    </Card>
  );
}

function Branches({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: businessId, name, branchCount } = business;
  const [q, setQ] = useState('');
  const [leaving, setLeaving] = useState(null);
  const branches = useBranchesNearInfiniteQuery({ businessId, q });
  const edit = (branchId) =>
    navigation.navigate('BranchForm', { businessId, ...(branchId && { branchId }) });
  return (
    <Screen
      title={t('business.branches.title')}
      subtitle={name}
      scroll={false}
      footer={<Button icon="add" label={t('business.branches.add')} onPress={edit} />}
    >
      <PagedList
        query={branches}
        header={
          branchCount > 0 && (
            <>
              <Text variant="small" tone="muted">
                {t('business.branches.rule')}
              </Text>
              <FindBox
                label={t('business.branches.find')}
                total={branchCount}
                words={q}
                onFind={setQ}
              />
            </>
          )
        }
        renderItem={({ item }) => (
          <BranchRow branch={item} onEdit={() => edit(item.id)} onRemove={() => setLeaving(item)} />
        )}
        empty={
          <EmptyState
            icon="location"
            title={q ? t('business.noMatch', { words: q }) : t('business.branches.empty')}
            text={!q && t('business.branches.needed')}
          />
        }
      />
      {leaving && <RemoveBranchSheet branch={leaving} onClose={() => setLeaving(null)} />}
    </Screen>
  );
}

export function BranchesScreen({ route }) {
  const { t } = useTranslation();
  const query = useBusinessNearQuery({ businessId: route.params.businessId });
  return (
    <OwnerGate title={t('business.branches.title')} queries={[query]}>
      {(business) => <Branches business={business} />}
    </OwnerGate>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: space.sm },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
