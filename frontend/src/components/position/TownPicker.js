import { useTranslation } from 'react-i18next';
import { Sheet } from '../Sheet';
import { TownSearch } from './TownSearch';

/** A sheet that closes with the chosen town. */
export function TownPicker({ onPick, onClose }) {
  const { t } = useTranslation();

  function pickTown(town) {
    onClose();
    onPick(town);
  }

  return (
    <Sheet tall title={t('places.chooseTown')} onClose={onClose}>
      <TownSearch autoFocus onPick={pickTown} />
    </Sheet>
  );
}
