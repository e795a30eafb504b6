import { CATEGORIES } from '@askaround/common/categories';
import { CATEGORY_LOOK } from '../../constants/categories';

export const categoryOptions = (t) =>
  CATEGORIES.map((value) => ({
    value,
    label: t(`common.categories.${value}`),
    icon: CATEGORY_LOOK[value].icon,
  }));
