import { compareOffersByCost, compareOffersByDistance } from '@askaround/common/offerOrder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { Section } from '../../components/Section';
import { OfferCarousel } from './OfferCarousel';
import { OfferList } from './OfferList';

const COMPARATORS = { price: compareOffersByCost, distance: compareOffersByDistance };

/** The offers that can still be accepted, by price or by distance, as a list or as cards. */
export function LiveOffers({ offers }) {
  const { t } = useTranslation();
  const [sortKey, setSortKey] = useState('price');
  const [showsCards, setShowsCards] = useState(false);
  const title = t('requests.offerCount', { count: offers.length });
  if (offers.length === 1) {
    return (
      <Section title={title}>
        <OfferList offers={offers} />
      </Section>
    );
  }

  const sortedOffers = [...offers].sort(COMPARATORS[sortKey]);
  // The carousel can't follow a change of order, so it restarts from the first offer.
  const carouselKey = sortedOffers.map(({ id }) => id).join();
  const options = Object.keys(COMPARATORS).map((value) => ({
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
          value={sortKey}
          onChange={setSortKey}
        />
      }
    >
      {showsCards ? (
        <OfferCarousel key={carouselKey} offers={sortedOffers} />
      ) : (
        <OfferList offers={sortedOffers} />
      )}
      <TextButton
        icon={showsCards ? 'list-outline' : 'albums-outline'}
        label={t(showsCards ? 'requests.offers.showList' : 'requests.offers.showCards')}
        onPress={() => setShowsCards(!showsCards)}
      />
    </Section>
  );
}
