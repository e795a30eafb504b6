import { moderationDecisionSchema, SANCTIONS } from '@askaround/common/schemas/moderation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { Menu, MenuRow } from '../../components/Menu';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/usePrompts';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDecideReportMutation } from '../../services/moderationApi';
import { TILE_BY_ACTION } from './DecisionCard';

const describeEffect = (t, action, { subject }) =>
  t(
    action === 'hide'
      ? `moderation.actions.hide.effect.${subject}`
      : `moderation.actions.${action}.effect`,
  );

function DecisionForm({ report, action, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [decideReport] = useDecideReportMutation();
  const isSanction = SANCTIONS.includes(action);
  const form = useSchemaForm({
    schema: moderationDecisionSchema,
    defaultValues: { action, reason: '' },
    async onSubmit(decision) {
      await decideReport({ id: report.id, ...decision }).unwrap();
      onClose();
      toast(t(`moderation.actions.${action}.done`));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  return (
    <>
      <Text tone="muted">{describeEffect(t, action, report)}</Text>
      <TextField
        form={form}
        name="reason"
        optional={!isSanction}
        label={t('moderation.review.reason')}
        hint={t(`moderation.review.${action === 'dismiss' ? 'internalReason' : 'ownerReason'}`)}
        multiline
      />
      <SubmitButton
        form={form}
        kind={isSanction ? 'danger' : 'primary'}
        label={t(`moderation.actions.${action}.label`)}
      />
    </>
  );
}

/** Asks for one of a report's available actions, and then for its reason. */
export function DecisionSheet({ report, onClose }) {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState(null);
  const title = t(
    selectedAction ? `moderation.actions.${selectedAction}.label` : 'moderation.review.decide',
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {selectedAction ? (
        <DecisionForm report={report} action={selectedAction} onClose={onClose} />
      ) : (
        <Menu>
          {report.actions.map((action) => (
            <MenuRow
              key={action}
              icon={TILE_BY_ACTION[action].icon}
              tone={SANCTIONS.includes(action) ? 'danger' : undefined}
              title={t(`moderation.actions.${action}.label`)}
              detail={describeEffect(t, action, report)}
              onPress={() => setSelectedAction(action)}
            />
          ))}
        </Menu>
      )}
    </Sheet>
  );
}
