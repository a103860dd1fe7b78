import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ToolButton } from '@/components/core';
import { useIsOffice } from '@/hooks/api/useChat';
import type { ChatLinks } from '@/hooks/chat/useChatLink';
import { useActing } from '@/hooks/session/useActing';

interface Props {
  /** The id of the item or room to quote. */
  about: string;
  onLeave?: () => void;
}

/** Opens the weekend's chat on a private question. */
export function AskOfficeButton({ about, onLeave }: Props): ReactElement | null {
  const navigation = useNavigation<NavigationProp<ChatLinks>>();
  const { readOnly } = useActing();
  if (useIsOffice() || readOnly) return null;

  function ask(): void {
    onLeave?.();
    navigation.navigate('Chat', { about });
  }

  return <ToolButton icon="chatbubble" label="Ask the office" onPress={ask} />;
}
