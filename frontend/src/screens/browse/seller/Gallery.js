import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Pictures';
import { Tag } from '../../../components/Tag';
import { CATEGORY_LOOK } from '../../../constants/categories';
import { COLUMN_WIDTH, radius, space } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';

/** A product's photos, one to a swipe, over its category's icon. */
export function Gallery({ product: { photos, category } }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { icon, tint } = CATEGORY_LOOK[category];
  const { ground, ink } = useTheme().tints[tint];
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.lg;
  const size = { width, height: width * (photos.length > 0 ? 0.8 : 0.45) };
  return (
    <View style={[styles.frame, size, { backgroundColor: ground }]}>
      <Icon name={icon} size={64} color={ink} />
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={photos.length > 1 ? 0 : -1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((url, position) => (
          <Picture
            key={url}
            url={url}
            label={t('common.photos.photo', { number: position + 1 })}
            style={size}
          />
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.count}>
          <Tag tint="grey" label={`${index + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  count: { position: 'absolute', right: space.md, bottom: space.md },
});
