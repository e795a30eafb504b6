import { CATEGORIES } from '@askaround/common/categories';
import { CATEGORY_LOOK } from '../constants/categories';

const nameOf = (t, category) => t(`common.categories.${category}`);

/** Every category, as chips take them. */
export const categoryOptions = (t) =>
  CATEGORIES.map((value) => ({ value, label: nameOf(t, value), icon: CATEGORY_LOOK[value].icon }));

/** Such as "Food, Bulk". */
export const categoryNames = (t, categories) =>
  categories.map((category) => nameOf(t, category)).join(', ');
