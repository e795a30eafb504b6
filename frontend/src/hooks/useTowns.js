import { useEffect, useMemo, useState } from 'react';
import { nearestTown } from '../utils/towns';

let loaded;

/** The bundled town list, which loads on first use. Only a browser can fail to load it. */
export function useTowns() {
  const [towns, setTowns] = useState(loaded);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (towns || failed) return;
    import('../../assets/towns.json').then(
      (file) => {
        loaded = file.default;
        setTowns(loaded);
      },
      () => setFailed(true),
    );
  }, [towns, failed]);

  return { towns, failed, retry: () => setFailed(false) };
}

/** The town closest to a point, or undefined without a point or until the list has loaded. */
export function useNearestTown(point) {
  const { towns } = useTowns();
  const { lat, lng } = point ?? {};
  return useMemo(
    () => (towns && lat !== undefined ? nearestTown(towns, { lat, lng }) : undefined),
    [towns, lat, lng],
  );
}
