import { LIMITS } from '@askaround/common/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Row, Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { PagedList } from '../../../components/PagedList';
import { Avatar } from '../../../components/Pictures';
import { PositionNeeded } from '../../../components/position/PositionNeeded';
import { ResultRow } from '../../../components/results/ResultRow';
import { SellerName } from '../../../components/results/RowParts';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { usePosition } from '../../../hooks/usePosition';
import { useSearch } from '../../../hooks/useSearch';
import { useBusinessNearQuery } from '../../../services/searchApi';
import { categoryNames } from '../../../utils/categories';
import { unlessGone } from '../../../utils/queries';
import { AllBranchesSheet, Branches } from './Branches';

function Overview({ business, branchProps, onShowAllBranches }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Row gap="md">
        <Avatar name={business.name} url={business.logoUrl} size={64} />
        <Stack gap="xs" grow>
          <SellerName business={business} variant="title" />
          <Text variant="small" tone="muted">
            {categoryNames(t, business.categories)}
          </Text>
        </Stack>
      </Row>
      {Boolean(business.description) && <Text tone="muted">{business.description}</Text>}
      <Branches
        title={t('browse.business.branch')}
        othersTitle={t('browse.business.otherBranches')}
        onShowAll={onShowAllBranches}
        {...branchProps}
      />
      <Section title={t('browse.business.items')} />
    </Stack>
  );
}

function Range({ business }) {
  const { t } = useTranslation();
  const { status } = usePosition();
  const radius = useFormat().distance(LIMITS.radiusKm * 1000);
  const items = useSearch({ businessId: business.id, radiusKm: LIMITS.radiusKm });
  const navigation = useNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const branchProps = {
    subject: business,
    of: { businessId: business.id },
    onChoose: (branchId) => navigation.setParams({ branchId }),
  };
  return (
    <>
      <PagedList
        query={items}
        header={
          <Overview
            business={business}
            branchProps={branchProps}
            onShowAllBranches={() => setSheetOpen(true)}
          />
        }
        renderItem={({ item }) => <ResultRow row={item} />}
        waiting={status === 'needed' && <PositionNeeded />}
        empty={
          <EmptyState
            icon="pricetags"
            title={t('browse.business.nothing')}
            text={t('browse.business.nothingText', { radius })}
          />
        }
      />
      {isSheetOpen && <AllBranchesSheet {...branchProps} onClose={() => setSheetOpen(false)} />}
    </>
  );
}

export function BusinessScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { origin } = usePosition();
  const { businessId, branchId } = route.params;
  const query = useBusinessNearQuery({ businessId, branchId, ...origin });
  const business = unlessGone({ ...query, currentData: query.data });
  const title = t('browse.business.title');
  if (!business)
    return (
      <Screen title={title}>
        <Loaded query={query} />
      </Screen>
    );

  const [screen, icon, label] = business.isOwn
    ? ['ManageBusiness', 'settings-outline', t('browse.business.manage')]
    : ['Chat', 'chatbubble-outline', t('common.chat')];
  return (
    <Screen
      title={title}
      scroll={false}
      footer={
        <Button
          icon={icon}
          label={label}
          onPress={() => navigation.navigate(screen, { businessId })}
        />
      }
    >
      <Range business={business} />
    </Screen>
  );
}
