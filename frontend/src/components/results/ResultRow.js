import { memo } from 'react';
import { isItem } from '../../utils/results';
import { ItemRow } from './ItemRow';
import { SellerRow } from './SellerRow';

/** Either kind of search row. Memoized, since a list re-renders with each page and keystroke. */
export const ResultRow = memo(function ResultRow(props) {
  return isItem(props.row) ? <ItemRow {...props} /> : <SellerRow {...props} />;
});
