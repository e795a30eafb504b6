import { AccountScreen } from './AccountScreen';
import { DataCreditsScreen } from './DataCreditsScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const screens = {
  Account: { component: AccountScreen, path: 'account' },
  Profile: { component: ProfileScreen, path: 'account/profile' },
  Settings: { component: SettingsScreen, path: 'account/settings' },
  DataCredits: { component: DataCreditsScreen, path: 'account/data-credits' },
};
