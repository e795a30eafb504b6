import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stack } from '../../components/Layout';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

const SHAPES = [{ width: '55%' }, { width: '65%', alignSelf: 'flex-end' }, { width: '40%' }];

/** The outline of bubbles that are on their way. */
export function ThreadSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack grow accessible role="progressbar" aria-label={t('common.loading')} style={styles.all}>
      {SHAPES.map((shape) => (
        <View key={shape.width} style={[styles.bubble, shape]} />
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  all: { justifyContent: 'flex-end', padding: space.lg },
  bubble: { height: 56, borderRadius: radius.md, backgroundColor: tints.grey.ground },
}));
