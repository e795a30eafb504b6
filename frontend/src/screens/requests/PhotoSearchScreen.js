import { LIMITS } from '@askaround/common/limits';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, TextButton } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/form/TextField';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Picture } from '../../components/Pictures';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { radius, TOUCH_SIZE } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { usePhotoUpload } from '../../hooks/usePhotoUpload';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { useDescribePhotoMutation } from '../../services/requestsApi';
import { categoryOptions } from '../../utils/categories';

/**
 * A photo and its description. The buyer's edits override the AI's, and outlast a change of photo.
 */
function useDescribedPhoto() {
  const [describePhoto] = useDescribePhotoMutation();
  const [described, setDescribed] = useState({});
  const [edits, setEdits] = useState({});

  const describing = useAction(async (photoUrl) => {
    setDescribed({ photoUrl });
    setDescribed({ photoUrl, ...(await describePhoto(photoUrl).unwrap()) });
  });
  const upload = usePhotoUpload('request', describing.run, {
    getState: () => edits,
    restoreState: setEdits,
  });

  function removePhoto() {
    upload.discard();
    setDescribed({});
    // A description that was only cleared must not hide the next photo's.
    setEdits(pickBy(edits));
  }

  return {
    need: { ...described, ...edits },
    edit: (change) => setEdits((previous) => ({ ...previous, ...change })),
    url: upload.draft ?? described.photoUrl,
    step: described.photoUrl ? describing : upload,
    pick: upload.pick,
    removePhoto,
  };
}

function Preview({ url, step, removePhoto }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap="none">
      {url ? (
        <Picture url={url} isPrivate label={t('requests.photo.yours')} style={styles.photo} />
      ) : (
        <View style={styles.photo} />
      )}
      {step.busy ? (
        <Row role="status" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text tone="muted">{t('requests.photo.describing')}</Text>
        </Row>
      ) : (
        <TextButton icon="refresh" label={t('requests.photo.change')} onPress={removePhoto} />
      )}
      <ErrorNotice error={step.error} retry={step.retry} />
    </Stack>
  );
}

export function PhotoSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const { need, edit, pick, ...photo } = useDescribedPhoto();
  const { text = '', category, photoUrl } = need;

  if (!photo.url && !photo.step.busy) {
    return (
      <Screen title={t('requests.photo.title')}>
        <ErrorNotice error={photo.step.error} />
        <EmptyState
          icon="camera"
          title={t('requests.photo.start')}
          text={t('requests.photo.startText')}
        >
          <Button label={t('common.photos.take')} onPress={() => pick('camera')} />
          <Button
            kind="secondary"
            label={t('common.photos.pick')}
            onPress={() => pick('library')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <Row wrap>
      <Button
        grow
        kind="secondary"
        label={t('requests.photo.request')}
        disabled={!photoUrl}
        onPress={() => navigation.navigate('NewRequest', need)}
      />
      <Button
        grow
        icon="search"
        label={t('requests.photo.search')}
        disabled={!text.trim()}
        onPress={() => navigation.navigate('Results', { q: text.trim(), category, photoUrl })}
      />
    </Row>
  );
  return (
    <Screen title={t('requests.photo.title')} footer={footer}>
      <Preview {...photo} />
      <Field label={t('requests.photo.description')}>
        <Input
          multiline
          label={t('requests.photo.description')}
          maxLength={LIMITS.searchChars}
          value={text}
          onChangeText={(typed) => edit({ text: typed })}
        />
      </Field>
      <Field label={t('requests.category')}>
        <ChipGroup
          label={t('requests.category')}
          options={categoryOptions(t)}
          value={category}
          onChange={(chosen) => edit({ category: chosen })}
        />
      </Field>
    </Screen>
  );
}

const useStyles = makeStyles(({ tints }) => ({
  photo: { height: 200, borderRadius: radius.lg, backgroundColor: tints.grey.ground },
  progress: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
}));
