import { LIMITS } from '@askaround/common/limits';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { usePosition } from '../../../hooks/usePosition';
import { useSearch } from '../../../hooks/useSearch';
import { useBusinessNearQuery } from '../../../services/searchApi';
import { unlessGone } from '../../../utils/queries';
import { SearchInput } from '../SearchInput';
import { AllBranchesSheet } from './Branches';
import { BranchScopeChips, BusinessItems } from './BusinessItems';
import { BusinessOverview } from './BusinessOverview';

const MAX_ITEMS_WITHOUT_SEARCH = 8;

function MainAction({ business }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [screenName, icon, label] = business.isOwn
    ? ['ManageBusiness', 'settings-outline', t('browse.business.manage')]
    : ['Chat', 'chatbubble-outline', t('common.chat')];
  const openScreen = () => navigation.navigate(screenName, { businessId: business.id });
  return <Button icon={icon} label={label} onPress={openScreen} />;
}

/** Items come from `chosenBranchId` if it is set, and otherwise each from its nearest branch. */
function BusinessPage({ business, chosenBranchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [q, setQ] = useState();
  const [isEveryBranch, setEveryBranch] = useState(!chosenBranchId);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const hasSeveralBranches = business.branchCount > 1;
  const branchId = hasSeveralBranches && !isEveryBranch ? business.branch.id : undefined;
  const search = { businessId: business.id, branchId, q, radiusKm: LIMITS.radiusKm };
  const items = useSearch(search, { isCacheable: !q });

  // Once shown, the box stays, however few items a search or another branch has.
  const [hasSearchBox, setHasSearchBox] = useState(false);
  const itemCount = items.currentData?.pages[0].items.length;
  if (!hasSearchBox && itemCount > MAX_ITEMS_WITHOUT_SEARCH) setHasSearchBox(true);

  function chooseBranch(id) {
    setEveryBranch(false);
    navigation.setParams({ branchId: id });
  }
  const branchProps = { subject: business, business, onChoose: chooseBranch };

  return (
    <Screen
      title={business.name}
      searchBox={
        hasSearchBox && (
          <SearchInput query={q} label={t('browse.business.search')} onChange={setQ} />
        )
      }
      scroll={false}
      footer={!q && <MainAction business={business} />}
    >
      <BusinessItems search={search} query={items}>
        {!q && <BusinessOverview {...branchProps} onShowAll={() => setSheetOpen(true)} />}
        {hasSeveralBranches && (
          <BranchScopeChips
            branch={business.branch}
            isEveryBranch={isEveryBranch}
            onChange={setEveryBranch}
          />
        )}
      </BusinessItems>
      {isSheetOpen && <AllBranchesSheet {...branchProps} onClose={() => setSheetOpen(false)} />}
    </Screen>
  );
}

export function BusinessScreen({ route }) {
  const { t } = useTranslation();
  const { origin } = usePosition();
  const { businessId, branchId } = route.params;
  const query = useBusinessNearQuery({ businessId, branchId, ...origin });
  // `data` keeps the page in place while another branch loads.
  const business = unlessGone({ ...query, currentData: query.data });
  if (business) {
    return <BusinessPage key={business.id} business={business} chosenBranchId={branchId} />;
  }
  return (
    <Screen title={t('browse.business.title')}>
      <Loaded query={query} />
    </Screen>
  );
}
