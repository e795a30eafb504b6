import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { COLUMN_WIDTH, space } from '../../constants/theme';
import { OfferSummary } from './OfferRow';

const SLIDE_HEIGHT = 196;
// At either end, the carousel's spring back would cancel an animated step.
const NO_ANIMATION = { animated: false };

// Leaves vertical drags to the page.
function restrictToHorizontalPan(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

/** Offers as cards to swipe through, with more of each note than the list shows. */
export function OfferCarousel({ offers }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const carousel = useRef(null);
  // A card follows the mouse, so in a browser a drag ends in a click on it.
  const isSliding = useRef(false);
  const endSlide = () => (isSliding.current = false);
  const [currentIndex, setCurrentIndex] = useState(0);
  const width = Math.min(screen.width, COLUMN_WIDTH);

  return (
    <View>
      <Carousel
        ref={carousel}
        data={offers}
        keyExtractor={({ id }) => id}
        loop={false}
        overscrollEnabled={false}
        // Paging would spring back from a drag that pauses before it ends, however far it went.
        snapMode="nearest"
        snapMomentum={0.2}
        renderWindowSize={5}
        style={[styles.carousel, { width, height: SLIDE_HEIGHT * Math.max(screen.fontScale, 1) }]}
        onConfigurePanGesture={restrictToHorizontalPan}
        onScrollStart={() => (isSliding.current = true)}
        onSnapToItem={(index) => {
          endSlide();
          setCurrentIndex(index);
        }}
        renderItem={({ item, index }) => (
          <View style={styles.slide} onPointerDown={endSlide} onTouchStart={endSlide}>
            <Card
              gap="xs"
              onPress={() =>
                isSliding.current || navigation.navigate('Offer', { offerId: item.id })
              }
              tabIndex={index === currentIndex ? 0 : -1}
              style={styles.card}
            >
              <OfferSummary offer={item} detailLines={4} />
            </Card>
          </View>
        )}
      />
      <Row style={styles.steps}>
        <IconButton
          icon="chevron-back"
          label={t('requests.offers.previous')}
          disabled={currentIndex === 0}
          onPress={() => carousel.current.prev(NO_ANIMATION)}
        />
        <Text variant="label" aria-live="polite">
          {t('requests.offers.position', { number: currentIndex + 1, total: offers.length })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('requests.offers.next')}
          disabled={currentIndex === offers.length - 1}
          onPress={() => carousel.current.next(NO_ANIMATION)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -space.lg },
  slide: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { flex: 1, justifyContent: 'space-between' },
  steps: { justifyContent: 'center' },
});
