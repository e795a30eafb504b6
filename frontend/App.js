import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppFrame } from './src/components/AppFrame';
import { ServicesContext } from './src/hooks/useServices';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';

/** The entry point hands in `server` and `position`, and may add `billing`, `google` and `SignInExtras`. */
export default function App(services) {
  const store = useStartup(services);
  if (!store) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <AppFrame>
                <AppNavigator />
              </AppFrame>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
