import { LIMITS } from '@askaround/common/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { PhotosField } from '../../components/form/PhotosField';
import { Row } from '../../components/Layout';
import { MenuRow } from '../../components/Menu';
import { ErrorNotice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';

export const PDF = 'application/pdf';

/** One document, as `{photos, pdf}`. A PDF waits on the device until the form is sent. */
export function DocumentField({ form, name, pages }) {
  const { t } = useTranslation();
  const {
    field: { value: pdf, onChange },
  } = useController({ control: form.control, name: `${name}.pdf` });
  const label = t(`verification.documents.${name}.title`);

  const picking = useAction(async () => {
    const { assets } = await getDocumentAsync({ type: PDF, base64: false });
    if (!assets) return;
    const [file] = assets;
    if (file.size > LIMITS.fileBytes) {
      throw new Error(t('verification.tooLarge', { limit: LIMITS.fileBytes / 2 ** 20 }));
    }
    onChange({ uri: file.uri, name: file.name });
    form.clearErrors(name);
  });

  if (pdf) {
    const removeLabel = t('verification.removePdf', { name: pdf.name });
    return (
      <Card>
        <Field label={label}>
          <MenuRow
            icon="document-text-outline"
            title={pdf.name}
            end={
              <IconButton
                icon="close"
                tone="muted"
                label={removeLabel}
                onPress={() => onChange(null)}
              />
            }
          />
        </Field>
      </Card>
    );
  }
  return (
    <Card gap="none">
      <PhotosField
        form={form}
        name={`${name}.photos`}
        purpose="document"
        max={pages}
        label={label}
        hint={t(`verification.documents.${name}.hint`)}
      />
      <Row>
        <TextButton
          icon="document-attach-outline"
          label={t('verification.usePdf')}
          onPress={picking.run}
        />
      </Row>
      <ErrorNotice {...picking} />
    </Card>
  );
}
