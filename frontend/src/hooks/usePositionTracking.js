import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { findPosition } from '../services/findPosition';
import { deviceReported, isPermissionProblem, originExpired } from '../store/positionSlice';
import { useServices } from './useServices';

// After this long in the background, no list is still being read and a return counts as a start.
const BACKGROUND_EXPIRY_MS = 10 * 60_000;

/** Keeps the origin on the device's position, unless the buyer has chosen a place. */
export function usePositionTracking() {
  const dispatch = useDispatch();
  const { position: service } = useServices();
  const followsDevice = useSelector(({ position }) => position.source === 'device');
  const hasOrigin = useSelector(({ position }) => Boolean(position.origin));
  const problem = useSelector(({ position }) => position.problem);
  const revision = useSelector(({ position }) => position.revision);
  const wasDenied = isPermissionProblem(problem);
  const canWatch = followsDevice && hasOrigin && !wasDenied && problem !== 'off';

  // After a denial, only a tap on "Use my position" prompts again.
  const locate = useEffectEvent((mayPrompt) =>
    findPosition(service, { ask: mayPrompt && !wasDenied }, (report) =>
      dispatch(deviceReported(report)),
    ),
  );

  useEffect(() => {
    if (!followsDevice) return;
    let cancel = locate(true);
    let backgroundedAt = null;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') backgroundedAt = Date.now();
      if (appState !== 'active') return;
      if (backgroundedAt && Date.now() - backgroundedAt > BACKGROUND_EXPIRY_MS) {
        dispatch(originExpired());
      }
      backgroundedAt = null;
      cancel();
      cancel = locate(false);
    });
    return () => {
      cancel();
      subscription.remove();
    };
  }, [dispatch, followsDevice]);

  // `revision` restarts the watch after "Use my position", in case the previous one failed to start.
  useEffect(() => {
    if (canWatch) return service.watch((fix) => dispatch(deviceReported({ fix })));
  }, [dispatch, service, canWatch, revision]);
}
