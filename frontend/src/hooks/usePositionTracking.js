import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findPosition } from '../services/findPosition';
import { deviceReported } from '../store/positionSlice';
import { useServices } from './useServices';

/** Finds the first origin and notices when the buyer moves. Rests while a town is chosen. */
export function usePositionTracking() {
  const dispatch = useDispatch();
  const { position: service } = useServices();
  const { origin, town, problem } = useSelector((state) => state.position);
  const wasRefused = problem === 'denied' || problem === 'blocked';
  const canWatch = !town && !wasRefused && problem !== 'off';

  // Someone who said no is asked again only when they tap for it.
  const check = useEffectEvent((mayAsk) =>
    findPosition(service, { ask: mayAsk && !wasRefused }, (report) =>
      dispatch(deviceReported(report)),
    ),
  );

  useEffect(() => {
    if (town) return;
    let cancel = check(true);
    // They may come back from the device's settings, or from a journey.
    const listener = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      cancel();
      cancel = check(false);
    });
    return () => {
      cancel();
      listener.remove();
    };
  }, [town]);

  useEffect(() => {
    if (origin && canWatch) return service.watch((fix) => dispatch(deviceReported({ fix })));
  }, [dispatch, service, origin, canWatch]);
}
