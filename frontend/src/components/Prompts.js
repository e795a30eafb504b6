import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { PromptsContext } from '../hooks/usePrompts';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Toast } from './Toast';

/** Draws what `useConfirm` and `useToast` ask for. */
export function Prompts({ children }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(null);
  const [message, setMessage] = useState(null);
  const prompts = useMemo(
    () => ({
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
      withdraw: (asker) => setQuestion((open) => (open?.asker === asker ? null : open)),
      toast: setMessage,
    }),
    [],
  );
  useAnnouncement(message);

  function answer(agreed) {
    question.resolve(agreed);
    setQuestion(null);
  }

  return (
    <PromptsContext value={prompts}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => answer(false)}>
          <Text tone="muted">{question.text}</Text>
          <Button
            label={question.action}
            kind={question.danger ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button
            label={question.dismiss ?? t('common.cancel')}
            kind="secondary"
            onPress={() => answer(false)}
          />
        </Sheet>
      )}
      {message && <Toast key={message} message={message} onDismiss={() => setMessage(null)} />}
    </PromptsContext>
  );
}
