import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { Confirmation } from '../../ui/confirmation';
import { useOverlays } from '../../ui/overlays';

/** While there is a reason why the text is not saved, asks before the screen is left. */
export function useLeaveGuard(reason: string | undefined, onLeave?: () => void): void {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  usePreventRemove(reason !== undefined, ({ data }) =>
    openSheet(
      'Your last changes are not saved',
      <Confirmation
        message={reason ?? ''}
        cancelLabel="Keep editing"
        confirmLabel="Leave without them"
        onConfirm={() => {
          onLeave?.();
          navigation.dispatch(data.action);
        }}
      />,
    ),
  );
}
