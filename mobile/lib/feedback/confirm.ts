import { Alert } from 'react-native';
import type { ConfirmQuestion } from './question';

export function askToConfirm(question: ConfirmQuestion): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel ?? 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: !question.needsAnswer, onDismiss: () => resolve(false) },
    );
  });
}
