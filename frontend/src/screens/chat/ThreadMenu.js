import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Menu, MenuRow } from '../../components/Menu';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { useBlockInChatMutation } from '../../services/chatApi';

function useBlocking({ id }, onDone) {
  const [setBlocked] = useBlockInChatMutation();
  return useAction(async (blocked) => {
    await setBlocked({ id, blocked }).unwrap();
    onDone?.();
  });
}

/** In place of the box to write in. */
export function BlockedNotice({ conversation, name }) {
  const { t } = useTranslation();
  const blocking = useBlocking(conversation);
  const { blockedByMe } = conversation;
  return (
    <>
      <ErrorNotice {...blocking} />
      <Notice
        tint="grey"
        icon="ban"
        text={t(blockedByMe ? 'chat.blockedByMe' : 'chat.blockedByOther', { name })}
        action={blockedByMe && { label: t('chat.unblock'), onPress: () => blocking.run(false) }}
      />
    </>
  );
}

function Options({ conversation, name, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const blocking = useBlocking(conversation, onClose);
  const { side, business, blockedByMe } = conversation;
  const blockLook = blockedByMe
    ? { title: t('chat.unblock') }
    : { title: t('chat.block'), detail: t('chat.blockEffect'), tone: 'danger' };

  function viewBusiness() {
    onClose();
    navigation.navigate('Business', { businessId: business.id });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Menu>
        {side === 'buyer' && (
          <MenuRow
            icon="storefront-outline"
            title={t('chat.viewBusiness')}
            onPress={viewBusiness}
          />
        )}
        <MenuRow
          {...blockLook}
          icon="ban"
          arrow={false}
          disabled={blocking.busy}
          onPress={() => blocking.run(!blockedByMe)}
        />
      </Menu>
      <ErrorNotice {...blocking} />
    </Sheet>
  );
}

export function ThreadMenu(props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        tone="onBrand"
        label={t('chat.options')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <Options {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
