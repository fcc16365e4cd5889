import type { Core } from '@notesort/core';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { takeShare } from '../../adapters/shares/take-share';
import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { openNote } from '../../ui/navigation';
import { useOverlays } from '../../ui/overlays';
import type { ToastContent } from '../../ui/toast';

async function saveShare(core: Core, launchedApp: boolean): Promise<ToastContent | null> {
  const share = await takeShare();
  if (!share) return null;
  const receipt = await core.intake.receive(share, launchedApp ? share.key : undefined);
  const [problem] = receipt.problems;
  const saved = receipt.isNew ? 'Saved' : 'Already saved';
  return {
    message: problem ? `${saved}. ${problem.message}` : saved,
    action: { label: 'Open', onPress: () => openNote(receipt.noteId) },
  };
}

/** Where Android's share sheet leads. What is saved comes from the system, never from the address. */
export function ShareScreen(): null {
  const core = useCore();
  const { showToast } = useOverlays();
  const launchedApp = useLocalSearchParams().launch === 'true';
  useFocusEffect(
    useCallback(() => {
      saveShare(core, launchedApp).then(
        (toast) => toast && showToast(toast),
        (problem: unknown) => showToast({ message: `Not saved. ${problemMessage(problem)}` }),
      );
      router.dismissTo('/');
    }, [core, launchedApp, showToast]),
  );
  return null;
}
