import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useStackNavigation } from '../../../core/navigation/routes';
import { useConfirmation } from '../../../shared/feedback/ConfirmationProvider';

/** A stroke that starts at the edge of the screen is also Android's back gesture. */
export function useSystemBackConfirmation(): void {
  const navigation = useStackNavigation();
  const requestConfirmation = useConfirmation();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void requestConfirmation({
        title: 'Go back to the form?',
        message: 'Any signature must then be given again.',
        confirmLabel: 'Go back',
        cancelLabel: 'Keep signing',
        isDestructive: true,
      }).then(isConfirmed => isConfirmed && navigation.goBack());
      return true;
    });
    return () => subscription.remove();
  }, [navigation, requestConfirmation]);
}
