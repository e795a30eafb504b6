import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/Button';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';
import { useMouseAndKeys } from './useMouseAndKeys';

const SLIDE = { type: 'timing', duration: 280 };

/** One page at a time, by swipe, wheel or arrow key. Its two buttons serve screen readers too. */
export function Pager({ data, index, onIndexChange, renderPage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef(null);
  const carousel = useRef(null);
  useMouseAndKeys(frame, carousel);

  return (
    <View
      ref={frame}
      role="region"
      aria-label={t('flow.cards')}
      aria-live="polite"
      tabIndex={-1}
      style={styles.frame}
    >
      <Carousel
        ref={carousel}
        data={data}
        orientation="vertical"
        snapMode="page"
        renderWindowSize={2}
        animation={SLIDE}
        onSnapToItem={onIndexChange}
        style={styles.fill}
        renderItem={(page) => (
          <View inert={page.index !== index} style={styles.fill}>
            {renderPage(page.item)}
          </View>
        )}
      />
      <View style={styles.steps}>
        <IconButton
          icon="chevron-up"
          label={t('flow.previous')}
          disabled={index === 0}
          onPress={() => carousel.current.prev()}
        />
        <IconButton
          icon="chevron-down"
          label={t('flow.next')}
          disabled={index === data.length - 1}
          onPress={() => carousel.current.next()}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  fill: { flex: 1 },
  steps: {
    position: 'absolute',
    top: space.xl,
    right: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
