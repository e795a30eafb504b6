import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '../../components/Menu';
import { Screen } from '../../components/Screen';

const SOURCES = {
  towns: 'location-outline',
  maps: 'map-outline',
  font: 'text-outline',
  icons: 'shapes-outline',
};

export function DataCreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.credits.title')}>
      <Menu>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <MenuRow
            key={source}
            icon={icon}
            title={t(`account.credits.${source}.title`)}
            detail={t(`account.credits.${source}.detail`)}
          />
        ))}
      </Menu>
    </Screen>
  );
}
