import { messageSchema } from '@askaround/common/schemas/chat';
import { inLanguage } from '@askaround/common/schemas/problems';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Composer } from 'react-native-gifted-chat';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Tile } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { fonts, radius, space, TOUCH_SIZE } from '../../constants/theme';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { useMe } from '../../hooks/useSession';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { draftChanged, selectOutbox } from '../../store/outboxSlice';

function Attachment({ url, upload: { busy, error, retry }, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const outcome = error ? 'chat.photoFailed' : 'chat.photoReady';
  return (
    <Card style={useStyles().attachment}>
      <Row gap="md">
        <Tile isPrivate url={url} icon="image" tint="grey" size={56} />
        <Text variant="label" grow>
          {t(busy ? 'common.photos.uploading' : outcome)}
        </Text>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <IconButton icon="close" tone="muted" label={t('chat.removePhoto')} onPress={onRemove} />
        )}
      </Row>
      <ErrorNotice error={error} retry={retry} />
    </Card>
  );
}

/** Where a message is written. The draft stays when the person leaves, or the app closes. */
export function MessageBox({ conversationId, onSend }) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { id: senderId } = useMe();
  const [isFocused, setFocused] = useState(false);
  const draft = useSelector((state) => selectOutbox(state).drafts[conversationId]);
  const change = (parts) => dispatch(draftChanged({ senderId, conversationId, ...parts }));
  const upload = usePhotoUpload('chat', (photoUrl) => change({ photoUrl }));

  const { body = '', photoUrl } = draft ?? {};
  const photo = upload.draft ?? photoUrl;
  const { data: text, error } = messageSchema.shape.body.safeParse(body, inLanguage(i18n.language));
  const canSend = Boolean(text || photoUrl) && !error && !upload.draft;

  function send() {
    onSend({ body: text, photoUrl });
    change({ body: '', photoUrl: null });
  }

  function removePhoto() {
    upload.discard();
    change({ photoUrl: null });
  }

  return (
    <>
      {Boolean(photo) && <Attachment url={photo} upload={upload} onRemove={removePhoto} />}
      <ErrorNotice error={error?.issues[0]} />
      <Row style={styles.line}>
        <Row grow gap="none" style={[styles.line, styles.field, isFocused && styles.focused]}>
          <Composer
            text={body}
            textInputProps={{
              placeholder: t('chat.message'),
              placeholderTextColor: colors.muted,
              onChangeText: (typed) => change({ body: typed }),
              onFocus: () => setFocused(true),
              onBlur: () => setFocused(false),
              style: styles.input,
            }}
          />
          {!photo && !body && (
            <IconButton
              icon="camera-outline"
              label={t('common.photos.take')}
              onPress={() => upload.pick('camera')}
            />
          )}
          {!photo && (
            <IconButton
              icon="images-outline"
              label={t('common.photos.pick')}
              onPress={() => upload.pick('library')}
            />
          )}
        </Row>
        <IconButton
          icon="send"
          size={20}
          tone="onBrand"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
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
  send: { width: 46, height: 46, borderRadius: radius.pill, backgroundColor: colors.brand },
}));
