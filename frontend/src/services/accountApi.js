import { profileLoaded, signedIn } from '../store/sessionSlice';
import { api } from './api';

/** Copies a reply into the session, which outlives a restart. Screens show the failures. */
const dispatchOnSuccess =
  (action) =>
  (_argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => dispatch(action(data)),
      () => {},
    );

export const {
  useSendCodeMutation,
  useVerifyCodeMutation,
  useSocialNonceMutation,
  useSocialSignInMutation,
  useProfileQuery,
  useUpdateProfileMutation,
  useEnterReferralMutation,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    sendCode: build.mutation({
      query: (body) => ({ method: 'post', url: '/auth/email-code', body }),
    }),
    verifyCode: build.mutation({
      query: (body) => ({ method: 'post', url: '/auth/verify', body }),
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    socialNonce: build.mutation({ query: () => ({ method: 'post', url: '/auth/nonce' }) }),
    socialSignIn: build.mutation({
      query: (body) => ({ method: 'post', url: '/auth/social', body }),
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    deleteAccount: build.mutation({ query: () => ({ method: 'delete', url: '/me' }) }),
    profile: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Me', 'Credits'],
      onQueryStarted: dispatchOnSuccess(profileLoaded),
    }),
    enterReferral: build.mutation({
      query: (body) => ({ method: 'post', url: '/me/referral', body }),
      onQueryStarted: dispatchOnSuccess(profileLoaded),
      invalidatesTags: ['Credits'],
    }),
    updateProfile: build.mutation({
      query: (body) => ({ method: 'patch', url: '/me', body }),
      onQueryStarted: dispatchOnSuccess(profileLoaded),
    }),
  }),
});
