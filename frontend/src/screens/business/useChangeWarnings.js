// Each hook returns `confirmChange(values)`, which resolves to false if the owner is warned about
// saving those values and cancels.
import difference from 'lodash/difference';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useConfirm } from '../../hooks/usePrompts';
import { useLazyFirstOwnProductQuery } from '../../services/businessApi';

function useBoostWarning() {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  return (cause, { title, boostedUntil }) =>
    confirm({
      title: t('business.boostWarning.title'),
      text: [
        t(`business.boostWarning.causes.${cause}`, { title }),
        t('business.boostWarning.effect', { date: format.dateTime(boostedUntil) }),
      ].join(' '),
      action: t('business.saveAnyway'),
    });
}

function getHidingCause({ active, stock, category, branchIds, soldOutBranchIds }, business) {
  if (!active) return 'inactive';
  if (stock === 0) return 'outOfStock';
  if (category === 'cash' && !business.verified) return 'unverified';
  return branchIds && difference(branchIds, soldOutBranchIds).length === 0 ? 'soldOut' : null;
}

export function useProductChangeWarning(product, business) {
  const confirmHiding = useBoostWarning();
  return async function confirmChange(values) {
    const isBoostVisible = product.available && Date.parse(product.boostedUntil) > Date.now();
    const cause = isBoostVisible && getHidingCause({ ...product, ...values }, business);
    return !cause || confirmHiding(cause, product);
  };
}

export function useBusinessChangeWarning(business) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmHiding = useBoostWarning();
  const [fetchFirstProduct] = useLazyFirstOwnProductQuery();
  const findProduct = (filter) =>
    fetchFirstProduct({ businessId: business.id, ...filter }).unwrap();

  // A new name resets the verification, without which Cash products are hidden.
  async function confirmName(name) {
    if (!business.verified || name === business.name) return true;
    const boostedLoan = await findProduct({ category: 'cash', show: 'boosted' });
    return !boostedLoan || confirmHiding('renamed', boostedLoan);
  }

  async function confirmCategories(categories) {
    const removed = difference(business.categories, categories);
    const products = await Promise.all(removed.map((category) => findProduct({ category })));
    const names = products
      .filter(Boolean)
      .map(({ category }) => t(`common.categories.${category}`));
    if (names.length === 0) return true;
    return confirm({
      title: t('business.form.leaveCategoryTitle', { categories: names.join(', ') }),
      text: t('business.form.leaveCategoryText'),
      action: t('business.saveAnyway'),
    });
  }

  return async function confirmChange({ name, categories }) {
    return (await confirmName(name)) && confirmCategories(categories);
  };
}
