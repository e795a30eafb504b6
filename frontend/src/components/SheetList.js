import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { PagedList } from './PagedList';

/** A PagedList of cards that fills a `tall` Sheet. */
export function SheetList(props) {
  return <PagedList {...props} style={styles.list} />;
}

// Cancels the sheet's padding. The list has its own, inside which card shadows are not clipped.
const styles = StyleSheet.create({ list: { margin: -space.lg, marginTop: -space.xs } });
