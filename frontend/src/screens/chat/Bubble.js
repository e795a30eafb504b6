import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Picture } from '../../components/Pictures';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useMe } from '../../hooks/useSession';
import { makeStyles } from '../../hooks/useTheme';
import { StatusTick } from './StatusTick';
import { useChatWording } from './useChatWording';
import { usePhotoUri } from './usePhotoUri';

const PHOTO_WIDTH = 280;

function Reactions({ reactions, otherName: name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const me = useMe();
  const entries = Object.entries(reactions ?? {});
  if (entries.length === 0) return null;
  return (
    <Row gap="xs" style={styles.reactions}>
      {entries.map(([userId, emoji]) => (
        <Text
          key={userId}
          role="img"
          aria-label={t(userId === me.id ? 'chat.myReaction' : 'chat.theirReaction', {
            name,
            emoji,
          })}
        >
          {emoji}
        </Text>
      ))}
    </Row>
  );
}

/** A browser clicks whatever lies under a lifted finger, which would close what the hold opened. */
function useLongPress(onHold) {
  const wasHeld = useRef(false);
  return {
    onTouchStart: () => (wasHeld.current = false),
    onTouchEnd: (event) => wasHeld.current && event.cancelable && event.preventDefault(),
    onLongPress() {
      wasHeld.current = true;
      onHold();
    },
  };
}

/** One message. The last of a run from one person gets the pointed corner. */
export const Bubble = memo(function Bubble({ message, otherName, endsRun, onHold, onOpenPhoto }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useChatWording();
  const { _id, body, product, sentAt, status, reactions } = message;
  const hasPhoto = Boolean(message.photoId || message.photoUrl);
  const photoUri = usePhotoUri(message);
  const side = status ? 'mine' : 'theirs';
  const isFilled = status && status !== 'refused';
  const timestampTone = isFilled ? 'onBrand' : 'muted';
  const productTone = isFilled ? 'onBrand' : 'accent';
  const openActions = () => onHold(_id);
  const longPress = useLongPress(openActions);

  return (
    <View style={[styles[side], endsRun && styles.endOfRun]}>
      <Tap
        // A plain press works too, for keyboards and for anyone who can't hold.
        onPress={photoUri ? () => onOpenPhoto(photoUri) : openActions}
        {...longPress}
        accessibilityActions={[{ name: 'longpress', label: t('chat.messageActions') }]}
        onAccessibilityAction={openActions}
        style={[styles.bubble, isFilled && styles.filled, endsRun && styles[`${side}Corner`]]}
      >
        {product && (
          <Row style={styles.product}>
            <Icon name="pricetag" size={14} tone={productTone} />
            <Text variant="tag" tone={productTone}>
              {t('chat.aboutProduct', { title: product.title })}
            </Text>
          </Row>
        )}
        {hasPhoto && (
          <View style={styles.photo}>
            <Icon name="image-outline" size={40} tone="muted" />
            {Boolean(photoUri) && (
              <Picture
                isPrivate
                url={photoUri}
                label={t('chat.photo')}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
        {Boolean(body) && (
          <Text tone={isFilled ? 'onBrand' : 'text'} style={styles.body}>
            {body}
          </Text>
        )}
        <Row gap="xs" style={styles.timestamp}>
          <Text variant="small" tone={timestampTone}>
            {formatTime(sentAt)}
          </Text>
          {status && <StatusTick status={status} tone={timestampTone} />}
        </Row>
      </Tap>
      <Reactions reactions={reactions} otherName={otherName} />
    </View>
  );
});

const useStyles = makeStyles(({ colors, tints, shadows }) => ({
  mine: { alignItems: 'flex-end', marginBottom: space.xs },
  theirs: { alignItems: 'flex-start', marginBottom: space.xs },
  endOfRun: { marginBottom: space.md },
  bubble: {
    maxWidth: '82%',
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  filled: { backgroundColor: colors.brand },
  mineCorner: { borderBottomRightRadius: 6 },
  theirsCorner: { borderBottomLeftRadius: 6 },
  photo: {
    width: PHOTO_WIDTH,
    maxWidth: '100%',
    height: 200,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: tints.grey.ground,
  },
  product: { maxWidth: PHOTO_WIDTH, paddingVertical: space.xs, paddingHorizontal: 10 },
  body: { paddingTop: space.xs, paddingHorizontal: 10 },
  timestamp: { alignSelf: 'flex-end', paddingHorizontal: 10, paddingVertical: 2 },
  reactions: {
    marginTop: -6,
    marginHorizontal: space.md,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
