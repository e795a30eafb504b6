import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useBusinessId } from '../hooks/useSession';
import { SCREENS } from './screens';
import { TabBar } from './TabBar';
import { whileFocused } from './whileFocused';

const BUYING = ['Home', 'Flow', 'Orders', 'Chats', 'Account'];
const SELLING = ['Demand', 'Products', 'Orders', 'Chats', 'Account'];

export const TAB_NAMES = [...new Set([...BUYING, ...SELLING])];

const Tab = createBottomTabNavigator();

/** The tabs change with the role: buying, or selling as one of the person's businesses. */
export function Tabs() {
  const businessId = useBusinessId();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={whileFocused}
      tabBar={(props) => <TabBar {...props} />}
    >
      {(businessId ? SELLING : BUYING).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={SCREENS[name].getComponent} />
      ))}
    </Tab.Navigator>
  );
}
