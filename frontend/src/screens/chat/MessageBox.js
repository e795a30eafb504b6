import { messageSchema } from '@askaround/common/schemas/chat';
import { inLanguage } from '@askaround/common/schemas/problems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from 'react-native-gifted-chat';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { fonts, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useToast } from '../../hooks/usePrompts';
import { useMe } from '../../hooks/useSession';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { saveOutboxPhoto } from '../../services/outboxPhotos';
import { resizePhoto } from '../../services/photos';
import { randomUUID } from '../../services/randomUuid';
import { draftChanged, selectOutbox } from '../../store/outboxSlice';
import { PhotoAttachment, ProductAttachment } from './Attachments';

/** With one line of text and no attachment. */
export const MESSAGE_BOX_HEIGHT = 46;

const NO_PHOTO = { photoId: null, photoUrl: null };
const EMPTY_DRAFT = { body: '', product: null, ...NO_PHOTO };

/** Where a message is written. The draft stays when the person leaves, or the app closes. */
export function MessageBox({ conversationId, onSend }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { id: senderId } = useMe();
  const [isFocused, setFocused] = useState(false);
  const toast = useToast();
  const draft = useSelector((state) => selectOutbox(state).drafts[conversationId] ?? EMPTY_DRAFT);
  const updateDraft = (changes) => dispatch(draftChanged({ senderId, conversationId, ...changes }));

  const attachPhoto = useAction(async (asset) => {
    const photoId = randomUUID();
    try {
      await saveOutboxPhoto(photoId, await resizePhoto(asset));
      updateDraft({ photoId });
    } catch {
      toast(t('common.photos.unreadable'));
    }
  });
  const pickPhoto = usePhotoPicker(attachPhoto.run);

  const { body = '', product } = draft;
  // A draft saved by release 1.0.0 has a `photoUrl` instead of a `photoId`.
  const hasPhoto = Boolean(draft.photoId || draft.photoUrl) || attachPhoto.busy;
  const { data: text, error } = messageSchema.shape.body.safeParse(body, inLanguage(i18n.language));
  const canSend = (Boolean(text) || hasPhoto) && !error && !attachPhoto.busy;

  function sendDraft() {
    onSend({ ...draft, body: text });
    updateDraft(EMPTY_DRAFT);
  }

  return (
    <>
      {product && (
        <ProductAttachment product={product} onRemove={() => updateDraft({ product: null })} />
      )}
      {hasPhoto && (
        <PhotoAttachment
          draft={draft}
          busy={attachPhoto.busy}
          onRemove={() => updateDraft(NO_PHOTO)}
        />
      )}
      <ErrorNotice error={error?.issues[0]} />
      <Row style={styles.line}>
        <Row grow gap="none" style={[styles.line, styles.field, isFocused && styles.focused]}>
          <Composer
            text={body}
            textInputProps={{
              placeholder: t('chat.message'),
              placeholderTextColor: colors.muted,
              onChangeText: (typed) => updateDraft({ body: typed }),
              onFocus: () => setFocused(true),
              onBlur: () => setFocused(false),
              style: styles.input,
            }}
          />
          {!hasPhoto && !body && (
            <IconButton
              icon="camera-outline"
              label={t('common.photos.take')}
              onPress={() => pickPhoto('camera')}
            />
          )}
          {!hasPhoto && (
            <IconButton
              icon="images-outline"
              label={t('common.photos.pick')}
              onPress={() => pickPhoto('library')}
            />
          )}
        </Row>
        <IconButton
          icon="send"
          size={20}
          tone="onBrand"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  attachment: { padding: space.sm },
  line: { alignItems: 'flex-end' },
  field: {
    paddingRight: space.xs,
    borderRadius: radius.lg + 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    minHeight: TOUCH_SIZE,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    paddingLeft: space.lg,
    fontFamily: fonts.regular,
    color: colors.text,
  },
  send: {
    width: MESSAGE_BOX_HEIGHT,
    height: MESSAGE_BOX_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
