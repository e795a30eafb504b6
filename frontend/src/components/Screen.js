import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../constants/theme';
import { useIsTab } from '../hooks/useIsTab';
import { useOnline } from '../hooks/useOnline';
import { makeStyles } from '../hooks/useTheme';
import { Header } from './Header';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

// How far above the keyboard a field must be to clear the footer.
const FOOTER_ROOM = 120;

function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useOnline()) return null;
  return (
    <Row role="status" style={styles.offline}>
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="small">{t('common.offline')}</Text>
    </Row>
  );
}

/**
 * The frame of every screen: a header, content that scrolls, and a `footer` that stays above the
 * keyboard. Lists scroll themselves, and pass `scroll={false}`. One with no text input can also pass
 * `avoidsKeyboard={false}`, which saves an animated view.
 */
export function Screen({
  header,
  footer,
  scroll = true,
  avoidsKeyboard = !scroll,
  children,
  ...headerProps
}) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isTab = useIsTab();
  const content = (
    <>
      {header ?? <Header {...headerProps} />}
      <OfflineBanner />
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footer ? FOOTER_ROOM : space.xl}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView enabled={scroll} offset={{ opened: bottom }} style={styles.footer}>
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
  return (
    <View style={[styles.screen, !isTab && { paddingBottom: bottom }]}>
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    backgroundColor: colors.page,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  // Tucked under the header's curve.
  offline: {
    justifyContent: 'center',
    marginTop: -radius.xl,
    paddingTop: radius.xl + space.sm,
    paddingBottom: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: tints.gold.ground,
  },
}));
