import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { Card } from './Card';
import { Row, Stack } from './Layout';

const LINE_WIDTHS = ['75%', '50%', '30%'];

/** The outline of cards that are on their way. */
export function Skeleton({ rows = 4 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index * 0.2 }}>
          <Row gap="md">
            <View style={styles.picture} />
            <Stack gap="sm" grow>
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  picture: { width: 64, height: 64, borderRadius: radius.md, backgroundColor: tints.grey.ground },
  line: { height: 12, borderRadius: radius.pill, backgroundColor: tints.grey.ground },
}));
