import { CATEGORIES } from '@askaround/common/categories';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { CategoryTile } from '../../../components/Pictures';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';
import { useOpenResults } from './useOpenResults';

export function CategoryGrid() {
  const { t } = useTranslation();
  const openResults = useOpenResults();
  return (
    <Row wrap gap="none" style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Tap key={category} onPress={() => openResults({ category })} style={styles.cell}>
          <CategoryTile category={category} size={62} />
          <Text variant="tag" center>
            {t(`common.categories.${category}`)}
          </Text>
        </Tap>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', rowGap: space.md, marginTop: space.xs },
  cell: { width: '25%', alignItems: 'center', gap: 6 },
});
