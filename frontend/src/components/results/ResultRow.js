import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { isItem } from '../../utils/results';
import { ItemRow } from './ItemRow';
import { SellerRow } from './SellerRow';

/** Either kind of search row. Compared by value, since a reply often repeats the saved rows. */
export const ResultRow = memo(function ResultRow(props) {
  return isItem(props.row) ? <ItemRow {...props} /> : <SellerRow {...props} />;
}, isEqual);
