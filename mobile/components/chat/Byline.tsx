import type { Message } from '@crew-travel/contract/chat/chat';
import { senderLabel } from '@crew-travel/contract/chat/chatRules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Note, StatusChip } from '@/components/core';
import { messageTimeText } from '@/lib/chat/messageWords';
import { bubbleStyles } from './bubbleStyles';
import { useThreadSetting } from './threadContext';

/** Who wrote a message and when. One's own name is left out, unless it was for a driver. */
export function Byline({ message, own = false }: { message: Message; own?: boolean }): ReactElement {
  const { zone } = useThreadSetting();
  return (
    <View style={[bubbleStyles.byline, own && bubbleStyles.bylineOwn]}>
      {(!own || message.forName) && <AppText variant="noteStrong">{senderLabel(message)}</AppText>}
      <Note mono>{messageTimeText(message, zone)}</Note>
      {message.kind === 'text' && message.audienceName !== null && (
        <Note>Only to {message.audienceName}</Note>
      )}
      {message.toOffice && (
        <StatusChip icon="lock-closed" label={message.question ? 'To the office' : 'Private'} />
      )}
    </View>
  );
}
