import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { ErrorNotice } from '../Notice';
import { Picture } from '../Pictures';
import { Tap } from '../Tap';
import { Field } from './Field';

function Photo({ url, number, isPrivate, busy, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.slot}>
      {Boolean(url) && (
        <Picture
          thumb
          url={url}
          isPrivate={isPrivate}
          label={t('common.photos.photo', { number })}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator
          accessibilityLabel={t('common.photos.uploading')}
          color={colors.paper}
          style={styles.busy}
        />
      ) : (
        <Tap label={t('common.photos.remove', { number })} onPress={onRemove} style={styles.remove}>
          <View style={styles.cross}>
            <Icon name="close" size={16} tone="paper" />
          </View>
        </Tap>
      )}
    </View>
  );
}

/**
 * Up to `max` photos for a field whose value is an array of upload URLs. Submitting waits for them.
 */
export function PhotosField({ form, name, purpose, max, ...look }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setValue, unfinished } = form;
  const {
    field: { value: urls, onChange },
    fieldState,
  } = useController({ control, name });
  const upload = usePhotoUpload(purpose, (url) => onChange([...getValues(name), url]), {
    pickerId: name,
    getState: () => getValues(),
    restoreState(values) {
      for (const [field, value] of Object.entries(values)) {
        if (!isEqual(value, getValues(field))) setValue(field, value, { shouldDirty: true });
      }
    },
  });
  const hasDraft = upload.busy || Boolean(upload.draft);

  const flushUpload = useEffectEvent(upload.flush);
  useEffect(() => {
    if (!hasDraft) return;
    const finish = () => flushUpload();
    unfinished.add(finish);
    return () => void unfinished.delete(finish);
  }, [hasDraft, unfinished]);

  return (
    <Field {...look} error={fieldState.error?.message}>
      <Row wrap>
        {urls.map((url, index) => (
          <Photo
            key={url}
            url={url}
            number={index + 1}
            isPrivate={purpose !== 'listing'}
            onRemove={() => onChange(urls.filter((other) => other !== url))}
          />
        ))}
        {hasDraft && (
          <Photo
            url={upload.draft}
            number={urls.length + 1}
            busy={upload.busy}
            onRemove={upload.discard}
          />
        )}
        {!hasDraft && urls.length < max && (
          <>
            <IconButton
              icon="images-outline"
              size={26}
              label={t('common.photos.pick')}
              onPress={() => upload.pick('library')}
              style={[styles.slot, styles.add]}
            />
            <IconButton
              icon="camera-outline"
              size={26}
              label={t('common.photos.take')}
              onPress={() => upload.pick('camera')}
              style={[styles.slot, styles.add]}
            />
          </>
        )}
      </Row>
      <ErrorNotice error={upload.error} retry={upload.retry} />
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  slot: {
    width: 80,
    height: 80,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  busy: { flex: 1, backgroundColor: colors.scrim },
  remove: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    padding: 4,
  },
  cross: { padding: 3, borderRadius: radius.pill, backgroundColor: colors.veil },
}));
