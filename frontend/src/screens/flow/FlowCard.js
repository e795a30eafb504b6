import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OpenStatusText } from '../../components/branch/OpenStatus';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { SaveButton } from '../../components/flow/SaveButton';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Picture } from '../../components/Pictures';
import { BoostExplainer, DistanceLabel, SellerName } from '../../components/results/RowParts';
import { useRowText } from '../../components/results/useRowText';
import { BoostedTag } from '../../components/Tag';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { CATEGORY_LOOK } from '../../constants/categories';
import { radius, space } from '../../constants/theme';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { joinFacts, getRowRoute } from '../../utils/results';

const BLUR = 24;

/** The whole photo over a blur of itself, since the frame's shape differs from phone to phone. */
function Photo({ row }) {
  const styles = useStyles();
  const { icon, tint } = CATEGORY_LOOK[row.category];
  const { ground, ink } = useTheme().tints[tint];
  return (
    <View style={[styles.photo, { backgroundColor: ground }]}>
      <Icon name={icon} size={96} color={ink} />
      {row.photo && (
        <>
          <Picture thumb url={row.photo} blurRadius={BLUR} style={styles.backdrop} />
          <Picture url={row.photo} contentFit="contain" style={StyleSheet.absoluteFill} />
        </>
      )}
      <View style={styles.tag}>{row.boosted && <BoostedTag />}</View>
    </View>
  );
}

/** One product, filling the pager. `isOwn` is true if the user's business sells it. */
export const FlowCard = memo(function FlowCard({ row, isOwn }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { price, distance, openStatus, branchLine, accessibilityLabel } = useRowText(row);
  const { id: businessId, name: seller } = row.business;
  return (
    <Card gap="none" style={styles.card}>
      <Tap
        label={accessibilityLabel}
        onPress={() => navigate(...getRowRoute(row))}
        style={styles.fill}
      >
        <Photo row={row} />
        <Stack gap="xs" style={styles.details}>
          <Text variant="title" lines={2}>
            {row.title}
          </Text>
          <Row spread wrap>
            <Text variant="title" tone="accent">
              {price}
            </Text>
            <DistanceLabel text={distance} />
          </Row>
          <SellerName business={row.business} variant="strong" />
          <Text variant="small" tone="muted" lines={2}>
            {joinFacts(branchLine, t(`common.categories.${row.category}`))}
          </Text>
          <OpenStatusText status={openStatus} />
        </Stack>
      </Tap>
      {row.boosted && <BoostExplainer name={row.title} style={styles.explainer} />}
      <Row style={styles.actions}>
        <Button
          grow
          label={t('flow.viewBusiness')}
          onPress={() => navigate('Business', { businessId, branchId: row.branch.id })}
        />
        {!isOwn && (
          <IconButton
            icon="chatbubble-outline"
            label={t('flow.chat', { seller })}
            onPress={() => navigate('Chat', { businessId, productId: row.id })}
            style={styles.action}
          />
        )}
        <SaveButton productId={row.id} title={row.title} style={styles.action} />
      </Row>
    </Card>
  );
});

export function FlowSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.photo} />
      <Stack gap="lg" style={styles.details}>
        {['70%', '35%', '55%', '100%'].map((width) => (
          <View key={width} style={[styles.blankLine, { width }]} />
        ))}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  card: { flex: 1, margin: space.md, padding: 0, borderRadius: radius.xl },
  fill: { flex: 1 },
  photo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: tints.grey.ground,
    // Otherwise a browser drags the image instead of the page.
    pointerEvents: 'none',
  },
  // Larger than the frame, because a blur fades out at its edges.
  backdrop: { position: 'absolute', inset: -2 * BLUR },
  tag: { position: 'absolute', top: space.lg, left: space.lg },
  explainer: { top: space.xs, left: space.md },
  details: { padding: space.lg },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  action: { width: 52, height: 52, borderRadius: radius.md, backgroundColor: tints.teal.ground },
  blankLine: { height: 20, borderRadius: radius.pill, backgroundColor: tints.grey.ground },
}));
