import { useMemo, useState } from 'react';
import { useHasPassed } from './useDeadline';

const hasPassed = (deadline, now) => Date.parse(deadline) <= now;

const applyOfferExpiry = (offer, now) =>
  offer?.status === 'sent' && hasPassed(offer.validUntil, now)
    ? { ...offer, status: 'expired' }
    : offer;

function applyRequestExpiry(request, now) {
  const isExpired = request.status === 'open' && hasPassed(request.expiresAt, now);
  return {
    ...request,
    ...(isExpired && { status: 'expired', offerCount: 0 }),
    raised: request.raised && !isExpired && !hasPassed(request.raisedUntil, now),
    offer: applyOfferExpiry(request.offer, now),
    offers: request.offers?.map((offer) => applyOfferExpiry(offer, now)),
  };
}

/** A timestamp that advances to the present whenever one of the ISO times `deadlines` passes. */
function useDeadlineClock(deadlines) {
  const [now, setNow] = useState(Date.now);
  const [nextDeadline] = deadlines
    .filter((deadline) => Date.parse(deadline) > now)
    .sort((a, b) => Date.parse(a) - Date.parse(b));
  if (useHasPassed(nextDeadline)) setNow(Date.now);
  return now;
}

/** A loaded request in which the request, its raise and its offers each end at their deadline. */
export function useRequestWithExpiry(request) {
  const { expiresAt, raisedUntil, offer, offers = [] } = request ?? {};
  const offerDeadlines = [offer, ...offers].map((each) => each?.validUntil);
  const now = useDeadlineClock([expiresAt, raisedUntil, ...offerDeadlines]);
  return useMemo(() => request && applyRequestExpiry(request, now), [request, now]);
}

/** A loaded offer that ends at its deadline. */
export const useOfferWithExpiry = (offer) =>
  applyOfferExpiry(offer, useDeadlineClock([offer?.validUntil]));
