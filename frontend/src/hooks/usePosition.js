import { shallowEqual, useSelector } from 'react-redux';
import { isApproximate } from '../utils/coordinates';

function statusOf({ origin, problem }) {
  if (origin) return 'ready';
  return problem ? 'needed' : 'locating';
}

/** What distances are measured from. Once set, `origin` changes only when the buyer asks. */
export const usePosition = () =>
  useSelector(
    ({ position }) => ({
      origin: position.origin,
      approximate: isApproximate(position),
      status: statusOf(position),
    }),
    shallowEqual,
  );
