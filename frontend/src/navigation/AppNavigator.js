import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { Deferred } from '../components/Deferred';
import { useReturnAfterExpiry } from '../hooks/useReturnAfterExpiry';
import { useSocketConnection } from '../hooks/useSocket';
import { useTheme } from '../hooks/useTheme';
import { endRetryWindow } from '../services/writes';
import { BackgroundWork } from './BackgroundWork';
import { keepTabsAtStackRoot } from './keepTabsAtStackRoot';
import { SCREENS } from './screens';
import { SocketProvider } from './SocketProvider';
import { TAB_NAMES, Tabs } from './Tabs';
import { whileFocused } from './whileFocused';

const STACK_NAMES = Object.keys(SCREENS).filter((name) => !TAB_NAMES.includes(name));

const getPaths = (names) => Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

const linking = {
  prefixes: ['askaround://'],
  config: {
    // A link straight to a screen still has the tabs to go back to.
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      Welcome: 'welcome',
      Suspended: 'suspended',
      Tabs: { screens: getPaths(TAB_NAMES) },
      ...getPaths(STACK_NAMES),
    },
  },
};

const screenOptions = { headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: false };
const documentTitle = { formatter: () => 'Askaround' };

const Stack = createStackNavigator();

const getSignInScreen = () => require('../screens/signIn/SignInScreen').SignInScreen;
const getWelcomeScreen = () => require('../screens/signIn/WelcomeScreen').WelcomeScreen;
const getSuspendedScreen = () => require('../screens/signIn/SuspendedScreen').SuspendedScreen;

// Selecting the whole user would re-render the navigator at each profile refresh.
function selectAuthStage({ session: { user } }) {
  if (!user) return 'signedOut';
  if (user.suspendedAt) return 'suspended';
  return user.name ? 'signedIn' : 'needsProfile';
}

function renderScreens(authStage) {
  if (authStage === 'signedOut')
    return <Stack.Screen name="SignIn" getComponent={getSignInScreen} />;
  if (authStage === 'suspended')
    return <Stack.Screen name="Suspended" getComponent={getSuspendedScreen} />;
  if (authStage === 'needsProfile')
    return <Stack.Screen name="Welcome" getComponent={getWelcomeScreen} />;
  return (
    <>
      <Stack.Screen name="Tabs" component={Tabs} />
      {STACK_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} getComponent={SCREENS[name].getComponent} />
      ))}
    </>
  );
}

function SocketConnection() {
  useSocketConnection();
  return null;
}

export function AppNavigator() {
  const authStage = useSelector(selectAuthStage);
  const isSignedIn = authStage === 'signedIn';
  const navigationRef = useNavigationContainerRef();
  useReturnAfterExpiry(navigationRef);
  const { dark, colors } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };

  // Until the state is first set, a deferred initial link takes precedence over any later link.
  function commitInitialState() {
    if (!isSignedIn) navigationRef.resetRoot(navigationRef.getRootState());
  }

  return (
    <SocketProvider>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        documentTitle={documentTitle}
        onReady={commitInitialState}
        onStateChange={endRetryWindow}
      >
        <Stack.Navigator
          screenOptions={screenOptions}
          screenLayout={whileFocused}
          // Opens a link that arrived while signed out, once its screen is registered.
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          UNSTABLE_router={keepTabsAtStackRoot}
        >
          {renderScreens(authStage)}
        </Stack.Navigator>
        {/* These mount together, so that the listeners are in place before the socket opens. */}
        <Deferred>
          {isSignedIn && <BackgroundWork />}
          <SocketConnection />
        </Deferred>
      </NavigationContainer>
    </SocketProvider>
  );
}
