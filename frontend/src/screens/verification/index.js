import { ReviewScreen } from './ReviewScreen';
import { ReviewsScreen } from './ReviewsScreen';
import { VerificationScreen } from './VerificationScreen';

export const screens = {
  Verification: { component: VerificationScreen, path: 'selling/:businessId/verification' },
  Reviews: { component: ReviewsScreen, path: 'reviews' },
  Review: { component: ReviewScreen, path: 'reviews/:applicationId' },
};
