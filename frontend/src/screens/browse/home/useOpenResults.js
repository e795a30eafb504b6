import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';
import { prefetchSearch } from '../../../services/searchApi';
import { parseSearch } from '../results/useResultParams';

/** Returns a function that sends the search for route `params`, then opens Results with them. */
export function useOpenResults() {
  const navigation = useNavigation();
  const store = useStore();
  return function openResults(params) {
    const { origin } = store.getState().position;
    if (origin) store.dispatch(prefetchSearch({ ...parseSearch(params), ...origin }));
    // The request is sent asynchronously, so navigating in this task would hold it behind the render.
    setTimeout(() => navigation.navigate('Results', params));
  };
}
