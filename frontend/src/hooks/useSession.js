import { useSelector } from 'react-redux';

const NOBODY = { name: '', creditBalance: 0, notifications: {} };

/** The signed-in account. Screens draw once more as they close at sign-out, so it is never null. */
export const useMe = () => useSelector((state) => state.session.user ?? NOBODY);

export const useToken = () => useSelector((state) => state.session.token);

/** The business that the person has switched to, or null while buying. */
export const useBusinessId = () => useSelector((state) => state.session.businessId);
