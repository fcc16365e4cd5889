import { previewStage, type Note, type PreviewStage } from '@notesort/core';

import { useCommands } from '../../data/use-commands';
import { useLive } from '../../data/use-live';

interface PreviewControl {
  /** Undefined until it is known whether previews are on. */
  stage: PreviewStage | undefined;
  load: () => void;
}

export function usePreviewStage(note: Note): PreviewControl {
  const status = useLive(['link-status'], (core) => core.links.status());
  const { run } = useCommands();
  return {
    stage: status && previewStage(note, status),
    load: () =>
      run(async ({ notes, links }) => {
        // Asking says that the address is whole, even with the editor still open.
        await notes.finishEditing(note.id);
        await links.loadPreview(note.id);
      }),
  };
}
