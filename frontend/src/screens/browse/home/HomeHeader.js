import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { PositionBar } from '../../../components/position/PositionBar';
import { Tap } from '../../../components/Tap';
import { Text } from '../../../components/Text';
import { radius, space, TOUCH_SIZE } from '../../../constants/theme';
import { subscribeToMinute } from '../../../hooks/useCurrentMinute';
import { useMe } from '../../../hooks/useSession';
import { makeStyles } from '../../../hooks/useTheme';
import { PhotoSearchButton, SearchPill } from '../SearchPill';

function getPartOfDay() {
  const hour = new Date().getHours();
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const partOfDay = useSyncExternalStore(subscribeToMinute, getPartOfDay);
  const balance = t('common.credits', { count: useMe().creditBalance });
  return (
    <HeaderBand style={styles.band}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="title" tone="onBrand" role="heading" style={styles.greeting}>
            {t(`browse.greeting.${partOfDay}`)}
          </Text>
          <Row>
            <PositionBar />
          </Row>
        </Stack>
        <Tap label={balance} onPress={() => navigation.navigate('Wallet')} style={styles.target}>
          <Row style={styles.balance}>
            <Icon name="wallet-outline" size={16} tone="onBrand" />
            <Text variant="label" tone="onBrand">
              {balance}
            </Text>
          </Row>
        </Tap>
      </Row>
      <SearchPill>
        <Tap onPress={() => navigation.navigate('Results')} style={[styles.target, styles.prompt]}>
          <Text tone="muted" lines={1}>
            {t('browse.search')}
          </Text>
        </Tap>
        <PhotoSearchButton />
      </SearchPill>
    </HeaderBand>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { paddingBottom: space.lg },
  greeting: { marginTop: space.sm, marginBottom: -space.sm },
  target: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  prompt: { flex: 1 },
  balance: {
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDeep,
  },
}));
