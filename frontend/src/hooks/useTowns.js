import { useEffect, useMemo, useState } from 'react';
import { findNearestTown } from '../utils/towns';

let loadedTowns;

/** The bundled town list, loaded once `shouldLoad` is true. Only a browser can fail to load it. */
export function useTowns({ shouldLoad = true } = {}) {
  const [towns, setTowns] = useState(loadedTowns);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (towns || failed || !shouldLoad) return;
    import('../../assets/towns.json').then(
      (file) => {
        loadedTowns = file.default;
        setTowns(loadedTowns);
      },
      () => setFailed(true),
    );
  }, [towns, failed, shouldLoad]);

  return { towns: towns ?? loadedTowns, failed, retry: () => setFailed(false) };
}

/** The town closest to a point, or undefined without a point or until the list has loaded. */
export function useNearestTown(point, { shouldLoad = Boolean(point) } = {}) {
  const { towns } = useTowns({ shouldLoad });
  const { lat, lng } = point ?? {};
  return useMemo(
    () => (towns && lat !== undefined ? findNearestTown(towns, { lat, lng }) : undefined),
    [towns, lat, lng],
  );
}
