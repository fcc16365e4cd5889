import { LAYOUTS, THEMES, type Product } from '@notesort/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { feel } from '../../adapters/haptics/haptics';
import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useLive } from '../../data/use-live';
import { goBack } from '../../ui/navigation';
import { useOverlays } from '../../ui/overlays';
import { useRestore } from './use-restore';

export interface Paywall {
  plans: readonly Product[];
  chosen: Product | undefined;
  choose: (productId: string) => void;
  busy: boolean;
  problem: string | undefined;
  buy: () => void;
  restore: () => void;
}

export function usePaywall(): Paywall {
  const core = useCore();
  const { showToast } = useOverlays();
  const wanted = useLocalSearchParams();
  const plans = useLive(['plans'], ({ subscription }) => subscription.plans(), { fresh: true });
  const [chosenId, choose] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];

  /** Gives the user the locked choice that brought them here. */
  async function finish(): Promise<void> {
    const theme = THEMES.find((one) => one === wanted.theme);
    const layout = LAYOUTS.find((one) => one === wanted.layout);
    await core.settings.update({ ...(theme && { theme }), ...(layout && { layout }) });
    goBack();
  }

  async function buy(): Promise<void> {
    if (!chosen || busy) return;
    setBusy(true);
    try {
      await core.subscription.purchase(chosen.id);
      feel('success');
      showToast({ message: 'Notesort Pro is on. Nothing was charged.' });
      await finish();
    } catch (error) {
      setProblem(problemMessage(error));
      setBusy(false);
    }
  }

  const restore = useRestore(finish);
  return { plans: plans ?? [], chosen, choose, busy, problem, buy: () => void buy(), restore };
}
