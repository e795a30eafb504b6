import { useTranslation } from 'react-i18next';
import { Linking, Share, StyleSheet } from 'react-native';
import { useToast } from '../../hooks/usePrompts';
import { Chip } from '../Chip';
import { Row } from '../Layout';
import { buildMapsAppUrl, buildWebMapUrl } from './mapLinks';

/** Open in Maps, Call and Share. An action is left out when the branch lacks its data. */
export function BranchActions({ branch, business }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { name, address, phone } = branch;
  const title = business.name === name ? name : `${business.name}, ${name}`;
  // An order's copy of a deleted branch may have no position.
  const hasPosition = Number.isFinite(branch.lat);

  const openMaps = () =>
    Linking.openURL(buildMapsAppUrl(branch, title))
      .catch(() => Linking.openURL(buildWebMapUrl(branch)))
      .catch(() => toast(t('hours.actions.cannotOpenMaps')));

  const callBranch = () =>
    Linking.openURL(`tel:${phone}`).catch(() => toast(t('hours.actions.cannotCall', { phone })));

  async function shareBranch() {
    const lines = [title, address, phone, hasPosition && buildWebMapUrl(branch)];
    try {
      await Share.share({ title, message: lines.filter(Boolean).join('\n') });
    } catch (error) {
      // Browsers also reject when the user closes the share sheet.
      if (error.name !== 'AbortError') toast(t('hours.actions.cannotShare'));
    }
  }

  const actions = [
    hasPosition && { key: 'maps', icon: 'navigate-outline', onPress: openMaps },
    phone && { key: 'call', icon: 'call-outline', onPress: callBranch },
    { key: 'share', icon: 'share-social-outline', onPress: shareBranch },
  ];
  return (
    <Row wrap role="group" aria-label={name} style={styles.actions}>
      {actions.filter(Boolean).map(({ key, ...chipProps }) => (
        <Chip key={key} label={t(`hours.actions.${key}`)} {...chipProps} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ actions: { columnGap: 6, rowGap: 0 } });
