import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { AfterStartup } from './AfterStartup';
import { TabBadgeLoader } from './TabBadgeLoader';

const ICONS = {
  Home: 'home',
  Flow: 'albums',
  Demand: 'megaphone',
  Products: 'pricetags',
  Orders: 'receipt',
  Chats: 'chatbubble',
  Account: 'person',
};

const TabButton = memo(function TabButton({ route, isActive, unread, onPress }) {
  const { name } = route;
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = t(`common.tabs.${name}`);
  return (
    <Tap
      role="tab"
      aria-selected={isActive}
      label={unread > 0 ? t('common.tabs.unread', { tab, count: unread }) : tab}
      onPress={() => onPress(route)}
      style={[styles.tab, isActive && styles.active]}
    >
      <Icon name={isActive ? ICONS[name] : `${ICONS[name]}-outline`} size={22} tone="onBrand" />
      <Text variant="small" tone="onBrand" lines={1} maxFontSizeMultiplier={1.2}>
        {tab}
      </Text>
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="tag" tone="ink" allowFontScaling={false}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </Tap>
  );
});

/** A floating pill. It takes its own room, so no content ever hides behind it. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const [unread, setUnread] = useState({});

  const openTab = useCallback(
    ({ key, name }) => {
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );

  return (
    <View role="tablist" style={[styles.bar, { marginBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          isActive={index === state.index}
          unread={unread[route.name] ?? 0}
          onPress={openTab}
        />
      ))}
      <AfterStartup>
        <TabBadgeLoader onChange={setUnread} />
      </AfterStartup>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: space.md,
    padding: 6,
    borderRadius: radius.xl,
    backgroundColor: colors.brand,
    boxShadow: shadows.float,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 52,
    borderRadius: radius.lg,
  },
  active: { backgroundColor: colors.brandDeep },
  badge: {
    position: 'absolute',
    top: 0,
    left: '55%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.paper,
    boxShadow: `0 0 0 2px ${colors.brand}`,
  },
}));
