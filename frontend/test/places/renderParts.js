import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/hooks/useServices';
import { openStore } from '../../src/store';
import { settle } from '../helpers/gestures';

beforeEach(() => AsyncStorage.clear());

/** Components on the real store, without a screen. Rendering again in one test is a restart. */
export async function renderParts(parts, position) {
  const services = { position };
  const store = await openStore(services);
  await renderAsync(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <Provider store={store}>{parts}</Provider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await settle();
  return store;
}
