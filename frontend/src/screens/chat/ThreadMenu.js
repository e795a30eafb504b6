import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Menu, MenuRow } from '../../components/Menu';
import { ReportButton } from '../../components/moderation/ReportButton';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useBlocking } from './useBlocking';

function BlockConfirmation({ conversation, onClose }) {
  const { t } = useTranslation();
  const { action, cancellableOrderCount: count } = useBlocking(conversation, onClose);
  return (
    <>
      <Text tone="muted">{t('chat.blockEffect')}</Text>
      <ErrorNotice {...action} />
      <Button
        kind="danger"
        label={t('chat.block')}
        busy={action.busy}
        onPress={() => action.run({ blocked: true })}
      />
      {count > 0 && (
        <Button
          kind="danger"
          label={t('chat.blockAndCancel', { count })}
          disabled={action.busy}
          onPress={() => action.run({ blocked: true, cancelOrders: true })}
        />
      )}
      <Button kind="secondary" label={t('chat.dontBlock')} onPress={onClose} />
    </>
  );
}

function Options({ conversation, onBlock, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action } = useBlocking(conversation, onClose);
  const { id, side, business, blockedByMe, hiddenByStaff } = conversation;
  const blockRow = blockedByMe
    ? { title: t('chat.unblock'), onPress: () => action.run({ blocked: false }) }
    : { title: t('chat.block'), tone: 'danger', onPress: onBlock };

  function viewBusiness() {
    onClose();
    navigation.navigate('Business', { businessId: business.id });
  }

  return (
    <>
      <Menu>
        {side === 'buyer' && (
          <MenuRow
            icon="storefront-outline"
            title={t('chat.viewBusiness')}
            onPress={viewBusiness}
          />
        )}
        <MenuRow {...blockRow} icon="ban" arrow={false} disabled={action.busy} />
      </Menu>
      <ErrorNotice {...action} />
      {!hiddenByStaff && <ReportButton subject="conversation" id={id} />}
    </>
  );
}

export function ThreadMenu({ conversation, name }) {
  const { t } = useTranslation();
  const [step, setStep] = useState(null);
  const closeSheet = () => setStep(null);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        tone="onBrand"
        label={t('chat.options')}
        onPress={() => setStep('options')}
      />
      {step && (
        <Sheet
          title={step === 'block' ? t('chat.blockTitle', { name }) : name}
          onClose={closeSheet}
        >
          {step === 'block' ? (
            <BlockConfirmation conversation={conversation} onClose={closeSheet} />
          ) : (
            <Options
              conversation={conversation}
              onBlock={() => setStep('block')}
              onClose={closeSheet}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
