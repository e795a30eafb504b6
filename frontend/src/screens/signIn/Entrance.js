import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { HeaderBand } from '../../components/Header';
import { Stack } from '../../components/Layout';
import { LegalLinks } from '../../components/LegalLinks';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';

/** The branded frame of the steps before Home. The logo gives its room to the keyboard. */
export function Entrance({ title, intro, children }) {
  const { t } = useTranslation();
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const header = (
    <HeaderBand style={styles.band}>
      {!isTyping && <Logo size={112} />}
      <Text variant="display" tone="onBrand" role="heading">
        Askaround
      </Text>
      {!isTyping && (
        <Text tone="onBrand" center>
          {t('signIn.tagline')}
        </Text>
      )}
    </HeaderBand>
  );
  return (
    <Screen header={header}>
      <Stack gap="xs" style={styles.intro}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="muted">{intro}</Text>
      </Stack>
      {children}
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  band: {
    alignItems: 'center',
    gap: space.xs,
    borderTopWidth: space.xl,
    borderColor: 'transparent',
    paddingBottom: space.xl,
  },
  intro: { marginTop: space.sm },
});
