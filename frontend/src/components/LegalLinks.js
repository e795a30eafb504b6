import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useToast } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import { TextButton } from './Button';
import { Row } from './Layout';
import { Menu, MenuRow } from './Menu';

/** The links that the operator has configured, from the `operator` service. */
function useLegalLinks() {
  const { t } = useTranslation();
  const toast = useToast();
  const { privacyUrl, termsUrl, supportEmail } = useServices().operator ?? {};
  const links = [
    { key: 'privacy', icon: 'shield-checkmark-outline', address: privacyUrl },
    { key: 'terms', icon: 'document-text-outline', address: termsUrl },
    { key: 'support', icon: 'help-buoy-outline', address: supportEmail, isEmail: true },
  ];
  return links
    .filter(({ address }) => address)
    .map(({ key, icon, address, isEmail }) => ({
      key,
      icon,
      label: t(`legal.${key}`),
      detail: isEmail && address,
      // A phone with no mail app rejects `mailto:`.
      open: () =>
        Linking.openURL(isEmail ? `mailto:${address}` : address).catch(() =>
          toast(t('legal.cannotOpen', { address })),
        ),
    }));
}

/** The privacy policy, terms and support address, as a centred line of links. */
export function LegalLinks() {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <Row wrap style={styles.links}>
      {links.map(({ key, label, open }) => (
        <TextButton key={key} role="link" label={label} onPress={open} />
      ))}
    </Row>
  );
}

/** The same links, as a menu. */
export function LegalMenu() {
  const links = useLegalLinks();
  if (links.length === 0) return null;
  return (
    <Menu>
      {links.map(({ key, icon, label, detail, open }) => (
        <MenuRow key={key} role="link" icon={icon} title={label} detail={detail} onPress={open} />
      ))}
    </Menu>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: space.lg, rowGap: 0 },
});
