import { decisionSchema } from '@askaround/common/schemas/verification';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Divider, Row } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Fact } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useApplicationQuery, useDecideApplicationMutation } from '../../services/verificationApi';
import { categoryNames } from '../../utils/categories';
import { unlessGone } from '../../utils/queries';
import { ApplicationCard } from './ApplicationCard';
import { Documents } from './Documents';

function Decision({ application }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [decideApplication] = useDecideApplicationMutation();
  const [isRejecting, setRejecting] = useState(false);
  const { id, businessName: name } = application;

  async function decide(decision) {
    const { status } = await decideApplication({ id, ...decision }).unwrap();
    toast(t(`verification.review.outcome.${status}`, { name }));
    if (navigation.isFocused()) navigation.popTo('Reviews');
  }
  const approval = useAction(() => decide({ approve: true }));
  const rejection = useSchemaForm({
    schema: decisionSchema,
    defaultValues: { approve: false, reason: '' },
    onSubmit: decide,
  });

  return (
    <>
      <ErrorNotice {...approval} />
      <Row>
        <Button
          grow
          kind="danger"
          label={t('verification.review.reject')}
          onPress={() => setRejecting(true)}
        />
        <Button
          grow
          label={t('verification.review.approve')}
          busy={approval.busy}
          onPress={approval.run}
        />
      </Row>
      {isRejecting && (
        <Sheet
          title={t('verification.review.rejectTitle', { name })}
          onClose={() => setRejecting(false)}
          footer={
            <SubmitButton
              form={rejection}
              kind="danger"
              label={t('verification.review.sendRejection')}
            />
          }
        >
          <TextField
            form={rejection}
            name="reason"
            label={t('verification.review.reason')}
            hint={t('verification.review.reasonHint')}
            multiline
          />
        </Sheet>
      )}
    </>
  );
}

function Application({ application }) {
  const { t } = useTranslation();
  const {
    businessName: name,
    previousName,
    previousReason,
    ownerName,
    categories,
    status,
  } = application;
  return (
    <>
      {status !== 'pending' && (
        <Notice role="status" text={t(`verification.review.outcome.${status}`, { name })} />
      )}
      {Boolean(previousReason) && (
        <Notice
          tint="gold"
          icon="time-outline"
          text={t('verification.review.previousReason', { reason: previousReason })}
        />
      )}
      <ApplicationCard application={application}>
        <Divider />
        {Boolean(previousName) && (
          <Fact label={t('verification.review.previousName')} value={previousName} />
        )}
        {Boolean(ownerName) && <Fact label={t('verification.review.owner')} value={ownerName} />}
        <Fact label={t('business.form.categories')} value={categoryNames(t, categories)} />
      </ApplicationCard>
      <Documents documents={application.documents} />
    </>
  );
}

export function ReviewScreen({ route }) {
  const { t } = useTranslation();
  const query = useApplicationQuery(route.params.applicationId);
  const application = unlessGone(query);
  return (
    <Screen
      title={t('verification.review.title')}
      footer={application?.status === 'pending' && <Decision application={application} />}
    >
      <Loaded query={query}>{() => <Application application={application} />}</Loaded>
    </Screen>
  );
}
