import { DOCUMENT_KINDS, documentsSchema } from '@askaround/common/schemas/verification';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerGate } from '../../components/business/OwnerGate';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUploadMutation } from '../../services/mediaApi';
import { useBusinessNearQuery } from '../../services/searchApi';
import { useApplyForVerificationMutation } from '../../services/verificationApi';
import { DocumentField, PDF } from './DocumentField';

const NO_DOCUMENT = { photos: [], pdf: null };

const SETTLED_LOOK = {
  pending: { icon: 'hourglass', tint: 'gold' },
  verified: { icon: 'shield-checkmark', tint: 'teal' },
};

function ApplicationForm({ business, onSent }) {
  const { t } = useTranslation();
  const [upload] = useUploadMutation();
  const [apply] = useApplyForVerificationMutation();
  const { id: businessId, name, rejectReason: reason } = business;

  async function uploadDocument({ photos, pdf }) {
    if (!pdf) return photos;
    const { url } = await upload({ purpose: 'document', uri: pdf.uri, type: PDF }).unwrap();
    return [url];
  }

  const form = useSchemaForm({
    schema: documentsSchema,
    defaultValues: { registration: NO_DOCUMENT, identity: NO_DOCUMENT },
    async onSubmit(documents) {
      const docUrls = [];
      const docKinds = [];
      for (const kind of DOCUMENT_KINDS) {
        for (const url of await uploadDocument(documents[kind])) {
          docUrls.push(url);
          docKinds.push(kind);
        }
      }
      await apply({ businessId, docUrls, docKinds }).unwrap();
      onSent();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('verification.title')}
      subtitle={name}
      submitLabel={t('verification.send')}
    >
      {Boolean(reason) && (
        <Notice
          tint="red"
          icon="close-circle-outline"
          text={t('verification.rejectedFor', { reason })}
        />
      )}
      <Text>{t('verification.intro', { name })}</Text>
      <DocumentField form={form} name="registration" pages={4} />
      <DocumentField form={form} name="identity" pages={2} />
      <Notice icon="lock-closed-outline" text={t('verification.privacy')} />
    </FormScreen>
  );
}

function VerificationStatus({ business }) {
  const { t } = useTranslation();
  const [isReplacing, setReplacing] = useState(false);
  const { name, verification } = business;
  const look = SETTLED_LOOK[verification];
  if (!look || (isReplacing && !business.verified)) {
    return <ApplicationForm business={business} onSent={() => setReplacing(false)} />;
  }
  return (
    <Screen title={t('verification.title')} subtitle={name}>
      <EmptyState
        {...look}
        title={t(`verification.status.${verification}`)}
        text={t(`verification.explained.${verification}`, { name })}
      >
        {!business.verified && (
          <Button
            kind="secondary"
            label={t('verification.replace')}
            onPress={() => setReplacing(true)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

export function VerificationScreen({ route }) {
  const { t } = useTranslation();
  const query = useBusinessNearQuery({ businessId: route.params.businessId });
  return (
    <OwnerGate title={t('verification.title')} queries={[query]}>
      {(business) => <VerificationStatus business={business} />}
    </OwnerGate>
  );
}
