import type { Announcement, Message, ThreadEntry } from '@crew-travel/contract/chat/chat';
import { isShown } from '@crew-travel/contract/chat/chatRules';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { Note } from '@/components/core';
import { useOwnTrip } from '@/hooks/api/useTrips';
import { useChatLink } from '@/hooks/chat/useChatLink';
import { useUnsentText } from '@/hooks/chat/useUnsentText';
import type { UploadFile } from '@/lib/api/multipart';
import { aboutText, replyTargetOf } from '@/lib/chat/messageWords';
import type { Thread } from '@/lib/chat/thread';
import { PINNED_TEXT_SCALE } from '@/theme';
import { AnnounceDrawer } from './AnnounceDrawer';
import { PhotoDrawer } from './PhotoDrawer';
import { useThreadSetting } from './threadContext';
import { WritingBar } from './WritingBar';

/** A drawer holds the focus until it has gone. */
const DRAWER_GONE_MS = 150;

export interface MessageWriterHandle {
  startReply(message: Message): void;
}

interface Props {
  ref: Ref<MessageWriterHandle>;
  weekendId: string;
  thread: Thread | undefined;
  focused: boolean;
  onSent: () => void;
}

const waitsForOffice = (entry: ThreadEntry): boolean =>
  isShown(entry) && !entry.deleted && entry.question === 'open';

/** All the ways to write. It holds the unsent text, so that typing draws nothing else. */
export function MessageWriter({ ref, weekendId, thread, focused, onSent }: Props): ReactElement {
  const { outbox, isOffice } = useThreadSetting();
  const trip = useOwnTrip(weekendId).data;
  const { unsent, setUnsent, restored } = useUnsentText(weekendId, thread);
  const [drawer, setDrawer] = useState<'announce' | 'photo'>();
  const field = useRef<TextInput>(null);
  const closeDrawer = (): void => setDrawer(undefined);
  const focusSoon = (): void => void setTimeout(() => field.current?.focus(), DRAWER_GONE_MS);
  if (drawer && !focused) closeDrawer();

  // Whoever follows a link to a private message, as from Needs you, must not answer it to the whole party.
  const [linkedSeq, setLinkedSeq] = useState<number>();
  useChatLink(
    'message',
    (seq) => Number(seq) <= (thread?.cursor ?? 0),
    (seq) => setLinkedSeq(Number(seq)),
  );
  const linked = restored && linkedSeq && thread?.entries.find(({ seq }) => seq === linkedSeq);
  if (linked) {
    setLinkedSeq(undefined);
    if (isShown(linked) && linked.toOffice) setUnsent({ ...unsent, replyTo: replyTargetOf(linked) });
  }

  useImperativeHandle(ref, () => ({
    startReply(message) {
      const toOffice = unsent.toOffice || (message.toOffice && !isOffice);
      setUnsent({ ...unsent, toOffice, replyTo: replyTargetOf(message) });
      focusSoon();
    },
  }));

  useChatLink(
    'about',
    () => restored && trip !== undefined,
    (id) => {
      if (!isOffice) setUnsent({ text: unsent.text, toOffice: true, about: trip && aboutText(trip, id) });
      focusSoon();
    },
  );

  async function send({
    announcement,
    photo,
  }: {
    announcement?: Announcement;
    photo?: UploadFile;
  }): Promise<void> {
    const { text, replyTo, toOffice, about } = unsent;
    // The second line of a private matter must not go to the whole party.
    setUnsent({ text: '', toOffice, replyTo: isOffice && replyTo?.toOffice ? replyTo : undefined });
    const address = announcement ? { announcement } : { replyTo, toOffice, about };
    if (!(await outbox.send({ body: text.trim(), ...address }, photo))) return setUnsent(unsent);
    closeDrawer();
    onSent();
  }

  return (
    <>
      {isOffice && !unsent.replyTo && thread?.entries.some(waitsForOffice) && (
        <Note maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
          Everyone reads this. For a private reply, choose Answer.
        </Note>
      )}
      <WritingBar
        weekendId={weekendId}
        unsent={unsent}
        field={field}
        onChange={setUnsent}
        onSend={() => void send({})}
        onPhoto={() => setDrawer('photo')}
        onAnnounce={isOffice ? () => setDrawer('announce') : undefined}
      />
      {drawer === 'photo' && (
        <PhotoDrawer
          unsent={unsent}
          onChange={setUnsent}
          onSend={(photo) => send({ photo })}
          onClose={closeDrawer}
        />
      )}
      {drawer === 'announce' && (
        <AnnounceDrawer
          weekendId={weekendId}
          text={unsent.text}
          onChangeText={(text) => setUnsent({ ...unsent, text })}
          onSend={(announcement) => void send({ announcement })}
          onClose={closeDrawer}
        />
      )}
    </>
  );
}
