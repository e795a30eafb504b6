import { CATEGORIES } from '@askaround/common/categories';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { CategoryTile } from '../../../components/Pictures';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { space } from '../../../constants/theme';

export function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="none" style={styles.grid}>
      {CATEGORIES.map((category) => (
        <Tap
          key={category}
          onPress={() => navigation.navigate('Results', { category })}
          style={styles.cell}
        >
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
