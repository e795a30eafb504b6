import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/Button';
import { Menu } from '../../components/Menu';
import { OfferRow } from './OfferRow';

const PAGE_SIZE = 25;

/** Offers as the rows of one card, rendered a page at a time. */
export function OfferList({ offers }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = offers.length - visibleCount;
  return (
    <Menu>
      {offers.slice(0, visibleCount).map((offer) => (
        <OfferRow key={offer.id} offer={offer} />
      ))}
      {hiddenCount > 0 && (
        <TextButton
          label={t('requests.offers.more', { count: hiddenCount })}
          iconAfter="chevron-down"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Menu>
  );
}
