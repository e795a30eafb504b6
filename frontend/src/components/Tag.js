import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small status pill in one of the theme's tints. Orange is for boosts and raises only. */
export function Tag({ label, icon, tint = 'teal' }) {
  const { ground, ink } = useTheme().tints[tint];
  return (
    <View style={[styles.tag, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="tag" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}

export function VerifiedTag() {
  const { t } = useTranslation();
  return <Tag label={t('common.verified')} icon="checkmark-circle" />;
}

export function BoostedTag() {
  const { t } = useTranslation();
  return <Tag label={t('common.boosted')} icon="flash" tint="orange" />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
});
