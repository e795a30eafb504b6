import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TOUCH_SIZE } from '../constants/theme';
import { useIsTab } from '../hooks/useIsTab';
import { makeStyles } from '../hooks/useTheme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** The curved teal band at the top of every screen. */
export function HeaderBand({ children, style }) {
  const { top } = useSafeAreaInsets();
  return <View style={[useStyles().band, { paddingTop: top + space.md }, style]}>{children}</View>;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <IconButton
      icon="arrow-back"
      tone="onBrand"
      label={t('common.back')}
      onPress={navigation.goBack}
      style={styles.back}
    />
  );
}

/** A tab's title sits on the left; any other is centred after the back button. */
export function Header({ title, subtitle, action, searchBox, children }) {
  const styles = useStyles();
  const isTab = useIsTab();
  return (
    <HeaderBand>
      <Row gap="xs" style={styles.line}>
        {!isTab && <BackButton />}
        <Stack gap="none" grow>
          <Text
            variant={isTab ? 'title' : 'heading'}
            tone="onBrand"
            center={!isTab}
            lines={2}
            role="heading"
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="small" tone="onBrand" center={!isTab} lines={1}>
              {subtitle}
            </Text>
          )}
        </Stack>
        <View style={styles.action}>{action}</View>
      </Row>
      {children && <Row style={styles.under}>{children}</Row>}
      {searchBox && <Row style={styles.searchBox}>{searchBox}</Row>}
    </HeaderBand>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  band: {
    zIndex: 1,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.brand,
    boxShadow: shadows.float,
  },
  line: { minHeight: TOUCH_SIZE },
  under: {
    justifyContent: 'center',
    marginTop: -space.md,
    marginBottom: -space.sm,
    marginHorizontal: TOUCH_SIZE,
  },
  searchBox: { marginVertical: space.xs },
  back: { marginLeft: -space.sm },
  action: { minWidth: TOUCH_SIZE, marginRight: -space.sm },
}));
