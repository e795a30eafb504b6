import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Row } from '../../../components/Layout';
import { CategoryTile } from '../../../components/Pictures';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { prefetchSearch } from '../../../services/searchApi';
import { categoryOptions } from '../../../utils/categories';
import { parseSearch } from '../results/useResultParams';

/** Sends the category's search as the finger lands, and opens Results as it lifts. */
function CategoryButton({ category, label }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sendSearch = () => dispatch(prefetchSearch(parseSearch({ category })));
  const openResults = () => navigation.navigate('Results', { category });
  return (
    // `delayPressIn` is 0 on phones already, and 50 ms by default in a browser.
    <Tap delayPressIn={0} onPressIn={sendSearch} onPress={openResults} style={styles.cell}>
      <CategoryTile category={category} size={62} />
      <Text variant="tag" center>
        {label}
      </Text>
    </Tap>
  );
}

export function CategoryGrid() {
  const { t } = useTranslation();
  return (
    <Row wrap gap="none" style={styles.grid}>
      {categoryOptions(t).map(({ value, label }) => (
        <CategoryButton key={value} category={value} label={label} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', rowGap: space.md, marginTop: space.xs },
  cell: { width: '25%', alignItems: 'center', gap: 6 },
});
