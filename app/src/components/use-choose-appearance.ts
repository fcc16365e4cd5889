import type { Appearance } from '@notesort/core';
import { router } from 'expo-router';

import { useCommands } from '../data/use-commands';

/** Stores a theme or a layout. A locked one opens the Paywall, which applies it after a purchase. */
export function useChooseAppearance(): (choice: Partial<Appearance>) => void {
  const { run } = useCommands();
  return (choice) =>
    run(async ({ subscription, settings }) => {
      const { locked } = await subscription.access();
      if (Object.values(choice).some((value) => locked.includes(value))) {
        router.navigate({ pathname: '/paywall', params: choice });
      } else await settings.update(choice);
    });
}
