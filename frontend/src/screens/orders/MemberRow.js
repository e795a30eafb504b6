import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Avatar } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/usePrompts';
import { useRemoveMemberMutation } from '../../services/ordersApi';

/** A courier or a business. `end` is drawn on the right. */
export function MemberRow({ name, detail, end, children, ...card }) {
  return (
    <Card style={styles.card} {...card}>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          {Boolean(detail) && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
        {end}
      </Row>
      {children}
    </Card>
  );
}

/** A membership that either side can end, after agreeing to `question`. */
export function RemovableMember({ member, removeLabel, question, ...row }) {
  const confirm = useConfirm();
  const [removeMember] = useRemoveMemberMutation();
  const remove = useAction(() => removeMember(member).unwrap());

  async function ask() {
    if (await confirm({ ...question, danger: true })) remove.run();
  }

  const end = (
    <IconButton
      icon="close-circle-outline"
      tone="danger"
      label={removeLabel}
      disabled={remove.busy}
      onPress={ask}
    />
  );
  return (
    <MemberRow {...row} end={end}>
      <ErrorNotice {...remove} />
    </MemberRow>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
