import { Chip } from '@askaround/frontend/src/components/Chip';
import { Row, Stack } from '@askaround/frontend/src/components/Layout';
import { ErrorNotice } from '@askaround/frontend/src/components/Notice';
import { Text } from '@askaround/frontend/src/components/Text';
import { useAction } from '@askaround/frontend/src/hooks/useAction';
import { useServices } from '@askaround/frontend/src/hooks/useServices';
import {
  useSendCodeMutation,
  useVerifyCodeMutation,
} from '@askaround/frontend/src/services/accountApi';

const ROLES = ['Buyer', 'Owner', 'Courier', 'Reviewer'];

/** Signs in the usual way, but reads the code from the dev API's mailbox. */
export function TestLogins({ email }) {
  const { server } = useServices();
  const [sendCode] = useSendCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();

  const signIn = useAction(async (to) => {
    if (!email) await sendCode({ email: to }).unwrap();
    const { data } = await server.request({ url: '/dev/mail', params: { to } });
    const { text } = data.items.find(({ subject }) =>
      /sign-in code|code de connexion/.test(subject),
    );
    await verifyCode({ email: to, code: text.match(/\d{6}/)[0] }).unwrap();
  });

  return (
    <Stack gap="xs">
      <Text variant="small" tone="muted">
        {email
          ? 'Development build: no mail leaves this machine.'
          : 'Development build: test logins'}
      </Text>
      <Row wrap gap="xs">
        {email ? (
          <Chip
            icon="mail-open-outline"
            label="Use the mailed code"
            onPress={() => signIn.run(email)}
          />
        ) : (
          ROLES.map((role) => (
            <Chip
              key={role}
              label={role}
              onPress={() => signIn.run(`${role.toLowerCase()}@example.test`)}
            />
          ))
        )}
      </Row>
      <ErrorNotice {...signIn} />
    </Stack>
  );
}
