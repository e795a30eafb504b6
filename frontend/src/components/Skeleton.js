import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Stack } from './Layout';

const LINE_WIDTHS = ['75%', '50%', '30%'];

/** Placeholder cards, shown while content loads. */
export const Skeleton = memo(function Skeleton({ rows = 4 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} gap="md" style={[styles.card, { opacity: 1 - index * 0.2 }]}>
          <View style={styles.picture} />
          <Stack gap="sm" grow>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </Stack>
        </Card>
      ))}
    </Stack>
  );
});

const useStyles = makeStyles(({ tints }) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  picture: { width: 64, height: 64, borderRadius: radius.md, backgroundColor: tints.grey.ground },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: tints.grey.ground },
}));
