import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './EmptyState';

interface Props {
  message: string;
  title?: string;
  onRetry?: () => void;
}

export function ErrorState({ message, title = 'That did not load', onRetry }: Props): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline"
        title={title}
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
