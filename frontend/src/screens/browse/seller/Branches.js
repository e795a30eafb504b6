import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { SheetList } from '../../../components/SheetList';
import { usePosition } from '../../../hooks/usePosition';
import { useBranchesNearInfiniteQuery } from '../../../services/searchApi';
import { itemsOf } from '../../../utils/pages';
import { BranchOptionCard, ChosenBranchCard } from './BranchCards';

const MAX_OTHER_BRANCHES = 3;

function useBranches({ business, productId }) {
  const { origin } = usePosition();
  return useBranchesNearInfiniteQuery({
    businessId: business.id,
    productId,
    includeUnavailable: true,
    ...origin,
  });
}

function OtherBranches({ title, subject, business, productId, onChoose, onShowAll }) {
  const { t } = useTranslation();
  const query = useBranches({ business, productId });

  return (
    <Section
      title={title}
      action={
        subject.branchCount > MAX_OTHER_BRANCHES + 1 && (
          <TextButton
            label={t('browse.allBranches', { count: subject.branchCount })}
            onPress={onShowAll}
          />
        )
      }
    >
      <Loaded query={query} rows={1}>
        {(data) =>
          itemsOf(data)
            .filter((branch) => branch.id !== subject.branch.id)
            .slice(0, MAX_OTHER_BRANCHES)
            .map((branch) => (
              <BranchOptionCard
                key={branch.id}
                branch={branch}
                business={business}
                onChoose={onChoose}
              />
            ))
        }
      </Loaded>
    </Section>
  );
}

/**
 * The branch that `subject`, a product or `business` itself, is shown from, then the others by
 * distance. With `productId`, only the branches that sell it.
 */
export function Branches({ title, othersTitle, subject, business, ...otherProps }) {
  if (!subject.branch) return null;
  return (
    <>
      <Section title={title} testID="chosen-branch">
        <ChosenBranchCard
          branch={{ ...subject.branch, distanceM: subject.distanceM }}
          business={business}
        />
      </Section>
      {subject.branchCount > 1 && (
        <OtherBranches title={othersTitle} subject={subject} business={business} {...otherProps} />
      )}
    </>
  );
}

/** Every branch by distance. Render it outside any list: on web, a nested FlatList cannot scroll. */
export function AllBranchesSheet({ subject, business, productId, onChoose, onClose }) {
  const { t } = useTranslation();
  const query = useBranches({ business, productId });

  function chooseBranch(branchId) {
    onClose();
    onChoose(branchId);
  }

  return (
    <Sheet tall title={t('browse.allBranches', { count: subject.branchCount })} onClose={onClose}>
      <SheetList
        query={query}
        renderItem={({ item }) => (
          <BranchOptionCard branch={item} business={business} onChoose={chooseBranch} />
        )}
      />
    </Sheet>
  );
}
