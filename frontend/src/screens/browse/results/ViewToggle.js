import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { radius, space, TOUCH_SIZE } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

export function ViewToggle({ view, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="none" role="radiogroup" aria-label={t('browse.show')} style={styles.toggle}>
      <View style={styles.track} />
      {['list', 'map'].map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === view}
          onPress={() => onChange(option)}
          style={styles.target}
        >
          <View style={[styles.option, option === view && styles.chosen]}>
            <Text variant="label" tone={option === view ? 'accent' : 'onBrand'}>
              {t(`browse.${option}`)}
            </Text>
          </View>
        </Tap>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toggle: { paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDeep,
  },
  target: { minHeight: TOUCH_SIZE, paddingVertical: space.sm },
  option: { paddingHorizontal: 14, paddingVertical: 5, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.card },
}));
