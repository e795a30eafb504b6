import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { isApproximate } from '../utils/coordinates';

function getStatus({ origin, problem }) {
  if (origin) return 'ready';
  return problem ? 'needed' : 'locating';
}

const selectPosition = ({ position }) => ({
  origin: position.origin,
  approximate: isApproximate(position),
  status: getStatus(position),
});

/** `{origin, approximate, status}`, where `origin` follows the device unless a place was chosen. */
export const useCurrentPosition = () => useSelector(selectPosition, shallowEqual);

/**
 * `useCurrentPosition` for content that must not reload while it is being read. The component keeps
 * its first `origin` until `listKey` changes, or the buyer refreshes or chooses another place.
 */
export function usePosition(listKey) {
  const current = useCurrentPosition();
  const revision = useSelector(({ position }) => position.revision);
  const [held, setHeld] = useState({ position: current, revision, listKey });

  const isSameList = held.revision === revision && held.listKey === listKey;
  if (!isSameList) setHeld({ position: current, revision, listKey });
  return isSameList && held.position.origin !== current.origin ? held.position : current;
}
