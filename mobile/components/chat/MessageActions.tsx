import type { Message } from '@crew-travel/contract/chat/chat';
import { excerptOf, senderLabel } from '@crew-travel/contract/chat/chatRules';
import type { ReactElement } from 'react';
import { AppText, ListRow, Notice, RowGroup, Drawer } from '@/components/core';
import { FileView } from '@/components/files/FileView';
import { useRetraction } from '@/hooks/api/useChat';
import { errorWords } from '@/lib/api/errors';
import { openLink } from '@/lib/chat/openLink';
import { textParts } from '@/lib/chat/textParts';
import type { WeekendChat } from '@/lib/chat/weekendChat';
import { askToConfirm } from '@/lib/feedback/confirm';
import { copy } from '@/lib/itinerary/reachOut';
import { instantText } from '@/lib/time/formats';
import { photoOf } from './MessagePhoto';
import { useThreadSetting } from './threadContext';

const MOST_LINKS = 5;

interface Props {
  message: Message;
  chat: WeekendChat;
  onClose: () => void;
}

export function MessageActions({ message, chat, onClose }: Props): ReactElement {
  const { zone, isOffice, readOnly, jumpTo, startReply } = useThreadSetting();
  const deletion = useRetraction(chat);
  const { replyTo, body } = message;
  const mayDelete = !readOnly && (isOffice || message.senderId === chat.scope.accountId);
  // Inside a line of text a link is a small target, and a screen reader may not reach it.
  const links = textParts(body).flatMap(({ text, href }) => (href ? [{ text, href }] : []));

  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };

  async function remove(): Promise<void> {
    const question = { title: 'Delete this message?', message: 'It is removed for everyone.' };
    if (await askToConfirm({ ...question, confirmLabel: 'Delete', destructive: true }))
      deletion.mutate(message.seq, { onSuccess: onClose });
  }

  return (
    <Drawer
      open
      small={!message.photoUrl}
      title={senderLabel(message)}
      label={instantText(message.sentAt, zone)}
      onClose={onClose}
    >
      {message.photoUrl && (
        <FileView source={photoOf(message)} label={`Photo from ${senderLabel(message)}`} />
      )}
      {body !== '' && <AppText tone="quiet">{excerptOf(body)}</AppText>}
      {deletion.error && <Notice tone="red" message={errorWords(deletion.error)} />}
      <RowGroup>
        {!readOnly && message.kind !== 'planNotice' && (
          <ListRow icon="arrow-undo" title="Reply" onPress={closing(() => startReply(message))} />
        )}
        {replyTo && (
          <ListRow
            icon="return-up-back"
            title="Show what it answers"
            onPress={closing(() => jumpTo(replyTo.seq))}
          />
        )}
        {links.slice(0, MOST_LINKS).map(({ text, href }, index) => (
          <ListRow
            key={index}
            icon={href.startsWith('tel:') ? 'call' : 'open'}
            title={text}
            onPress={closing(() => openLink(href))}
          />
        ))}
        {body !== '' && (
          <ListRow icon="copy" title="Copy text" onPress={closing(() => copy(body, 'Message'))} />
        )}
        {mayDelete && (
          <ListRow destructive icon="trash" title="Delete for everyone" onPress={() => void remove()} />
        )}
      </RowGroup>
    </Drawer>
  );
}
