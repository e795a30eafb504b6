import { REPORT_REASONS, reportSchema } from '@askaround/common/schemas/moderation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useCreateReportMutation } from '../../services/moderationApi';
import { TextButton } from '../Button';
import { ChoiceField } from '../form/ChoiceField';
import { SubmitButton } from '../form/FormScreen';
import { TextField } from '../form/TextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

function ReportSheet({ subject, subjectId, onSent, onClose }) {
  const { t } = useTranslation();
  const [createReport] = useCreateReportMutation();
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { subject, subjectId, reason: '', note: '' },
    onSubmit: (report) => createReport(report).unwrap().then(onSent),
  });
  return (
    <Sheet
      title={t(`moderation.report.title.${subject}`)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('moderation.report.send')} />}
    >
      <ChoiceField
        form={form}
        name="reason"
        label={t('moderation.report.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: t(`moderation.reasons.${value}`),
        }))}
      />
      <TextField
        form={form}
        name="note"
        label={t('moderation.report.note')}
        hint={t(`moderation.report.${subject === 'conversation' ? 'chatPrivacy' : 'privacy'}`)}
        multiline
      />
    </Sheet>
  );
}

/** Reports a `subject` ("product", "business", "request" or "conversation") to the reviewers. */
export function ReportButton({ subject, id }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [reportedId, setReportedId] = useState(null);

  function showConfirmation() {
    setOpen(false);
    setReportedId(id);
  }

  if (reportedId === id) {
    return <Notice role="status" icon="flag" text={t('moderation.report.sent')} />;
  }
  return (
    <>
      <TextButton
        icon="flag-outline"
        tone="muted"
        label={t(`moderation.report.title.${subject}`)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ReportSheet
          subject={subject}
          subjectId={id}
          onSent={showConfirmation}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
