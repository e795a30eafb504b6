import { useTranslation } from 'react-i18next';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentPosition } from '../../hooks/usePosition';
import { formatCappedCount, joinFacts, getBranchLabel, isItem } from '../../utils/results';
import { describeOpenStatus } from '../branch/OpenStatus';

/** A distance from the buyer, marked when their position is only approximate. */
export function useDistanceText(metres) {
  const { approximate } = useCurrentPosition();
  return `${approximate ? '≈\u00a0' : ''}${useFormat().distance(metres)}`;
}

/** The formatted texts of a search row. `accessibilityLabel` is the whole row as one sentence. */
export function useRowText(row) {
  const translation = useTranslation();
  const { t } = translation;
  const format = useFormat();
  const { business, branch, otherBranches: count } = row;
  const distance = useDistanceText(row.distanceM);
  // `useOpenStatus` would add a second `useTranslation` to every row.
  const openStatus = describeOpenStatus(branch, useCurrentMinute(), translation);
  const price = isItem(row) ? format.price(row) : undefined;
  const moreBranches =
    count > 0 && t('browse.moreBranches', { count, number: formatCappedCount(count) });
  const subject = isItem(row)
    ? [row.title, price, t('browse.spoken.from', { seller: business.name })]
    : [business.name];
  const labelParts = [
    ...subject,
    business.verified && t('common.verified'),
    t('browse.spoken.away', { distance, branch: branch.name }),
    openStatus?.label,
    moreBranches,
    row.boosted && t('common.boosted'),
  ];
  return {
    price,
    distance,
    openStatus,
    branchLine: joinFacts(getBranchLabel(row), moreBranches),
    accessibilityLabel: `${labelParts.filter(Boolean).join(', ')}.`,
  };
}
