import { IconButton } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { PersonRow } from '../../components/PersonRow';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/usePrompts';
import { useRemoveMemberMutation } from '../../services/ordersApi';

/** A membership that either side can end, after agreeing to `question`. */
export function RemovableMember({ member, removeLabel, question, ...row }) {
  const confirm = useConfirm();
  const [removeMember] = useRemoveMemberMutation();
  const remove = useAction(() => removeMember(member).unwrap());

  async function confirmRemoval() {
    if (await confirm({ ...question, danger: true })) remove.run();
  }

  const end = (
    <IconButton
      icon="close-circle-outline"
      tone="danger"
      label={removeLabel}
      disabled={remove.busy}
      onPress={confirmRemoval}
    />
  );
  return (
    <PersonRow {...row} end={end}>
      <ErrorNotice {...remove} />
    </PersonRow>
  );
}
