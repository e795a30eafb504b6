import sortBy from 'lodash/sortBy';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { IconButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { COLUMN_WIDTH, space } from '../../constants/theme';
import { OfferSummary } from './OfferSummary';

const SLIDE_HEIGHT = 172;
// At either end, the carousel's spring back would cancel an animated step.
const AT_ONCE = { animated: false };

// A loan costs what has to be paid back.
const costOf = (offer) => offer.totalRepayable ?? offer.price;
const ORDERS = { price: [costOf, 'distanceM'], distance: ['distanceM', costOf] };

// Leaves drags up and down to the page.
function sidewaysOnly(gesture) {
  gesture.activeOffsetX([-10, 10]);
  gesture.config.touchAction = 'pan-y';
}

function Slides({ offers, onOpen }) {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const carousel = useRef(null);
  // A card follows the mouse, so in a browser a drag ends in a click on it.
  const isSliding = useRef(false);
  const endSlide = () => (isSliding.current = false);
  const [snapped, setSnapped] = useState(0);
  const last = offers.length - 1;
  const current = Math.min(snapped, last);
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
        onConfigurePanGesture={sidewaysOnly}
        onScrollStart={() => (isSliding.current = true)}
        onSnapToItem={(index) => {
          endSlide();
          setSnapped(index);
        }}
        renderItem={({ item, index }) => (
          <View style={styles.slide} onPointerDown={endSlide} onTouchStart={endSlide}>
            <OfferSummary
              offer={item}
              onPress={() => isSliding.current || onOpen(item)}
              tabIndex={index === current ? 0 : -1}
              style={styles.card}
            />
          </View>
        )}
      />
      <Row style={styles.steps}>
        <IconButton
          icon="chevron-back"
          label={t('requests.offers.previous')}
          disabled={current === 0}
          onPress={() => carousel.current.prev(AT_ONCE)}
        />
        <Text variant="label" aria-live="polite">
          {t('requests.offers.place', { number: current + 1, total: offers.length })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('requests.offers.next')}
          disabled={current === last}
          onPress={() => carousel.current.next(AT_ONCE)}
        />
      </Row>
    </View>
  );
}

/** The offers that can still be accepted, to swipe through by price or by distance. */
export function LiveOffers({ offers, onOpen }) {
  const { t } = useTranslation();
  const [order, setOrder] = useState('price');
  const title = t('requests.offerCount', { count: offers.length });
  if (offers.length === 1) {
    return (
      <Section title={title}>
        <OfferSummary offer={offers[0]} onPress={() => onOpen(offers[0])} />
      </Section>
    );
  }
  const options = Object.keys(ORDERS).map((value) => ({
    value,
    label: t(`requests.offers.${value}`),
  }));
  return (
    <Section
      title={title}
      action={
        <ChipGroup
          label={t('requests.offers.sort')}
          options={options}
          value={order}
          onChange={setOrder}
        />
      }
    >
      <Slides key={order} offers={sortBy(offers, ORDERS[order])} onOpen={onOpen} />
    </Section>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -space.lg },
  slide: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  card: { flex: 1, justifyContent: 'space-between' },
  steps: { justifyContent: 'center' },
});
