import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/Button';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

const SLIDE = { type: 'timing', duration: 280 };
const KEY_MOVES = { ArrowDown: 'next', PageDown: 'next', ArrowUp: 'prev', PageUp: 'prev' };
// One turn of a wheel, or one flick on a trackpad, is a burst of events with no longer gap.
const WHEEL_GAP_MS = 150;

/** One page at a time, by swipe, wheel or arrow key. Its two buttons serve screen readers too. */
export function Pager({ data, index, onIndexChange, renderPage }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef(null);
  const carousel = useRef(null);
  const lastWheelAt = useRef(-Infinity);
  useFocusEffect(useCallback(() => void frame.current.focus(), []));

  function onWheel({ deltaY, timeStamp }) {
    if (deltaY === 0) return;
    const isNewTurn = timeStamp - lastWheelAt.current > WHEEL_GAP_MS;
    lastWheelAt.current = timeStamp;
    if (isNewTurn) carousel.current[deltaY > 0 ? 'next' : 'prev']();
  }

  function onKeyDown({ key }) {
    if (!KEY_MOVES[key]) return;
    // Focus would be lost along with the page that leaves.
    frame.current.focus();
    carousel.current[KEY_MOVES[key]]();
  }

  return (
    <View
      ref={frame}
      role="region"
      aria-label={t('flow.cards')}
      aria-live="polite"
      tabIndex={-1}
      onWheel={onWheel}
      onKeyDown={onKeyDown}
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
