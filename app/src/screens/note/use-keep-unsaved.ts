import { counted, isBlank, splitText } from '@notesort/core';
import { useEffect, useRef } from 'react';

import { useCore } from '../../data/core-provider';
import { useOverlays } from '../../ui/overlays';
import { openCapture } from '../inbox/capture-request';

/**
 * The editor can be taken away unasked, as when another device deletes its note. Text that is not
 * saved then becomes new notes, or goes to the capture field. Returns the user's way to give it up.
 */
export function useKeepUnsaved(unsaved: string): () => void {
  const core = useCore();
  const { showToast } = useOverlays();
  const latest = useRef(unsaved);
  const isGivenUp = useRef(false);
  useEffect(() => void (latest.current = unsaved), [unsaved]);
  useEffect(
    () => () => {
      const text = latest.current;
      if (isGivenUp.current || isBlank(text)) return;
      core.notes.captureMany(splitText(text).filter((part) => !isBlank(part))).then(
        ({ length }) => showToast({ message: `Unsaved text kept as ${counted(length, 'note')}` }),
        () => openCapture(text),
      );
    },
    [core, showToast],
  );
  return () => (isGivenUp.current = true);
}
