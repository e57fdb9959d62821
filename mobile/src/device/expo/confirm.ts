import { Alert } from 'react-native';

import type { Question } from '../device';

export function confirm(question: Question): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = question;
  return new Promise((resolve) => {
    const decline = (): void => resolve(false);
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: decline },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: decline },
    );
  });
}
