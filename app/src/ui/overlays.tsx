import {
  createContext,
  use,
  useCallback,
  useMemo,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react';
import { Keyboard, Platform } from 'react-native';

import { Sheet } from './sheet';
import { Toast, ToastDock, type ToastContent } from './toast';

export interface Overlays {
  /** Shows a message for five seconds, in place of the one before. */
  showToast: (toast: ToastContent) => void;
  /** For a control that appears where the toast is. */
  closeToast: () => void;
  /** The content is drawn at the root, so a list may recycle the card that opened it. */
  openSheet: (title: string, content: ReactNode) => void;
  closeSheet: () => void;
}

const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = use(OverlayContext);
  if (!overlays) throw new Error('useOverlays needs an OverlayProvider above it');
  return overlays;
}

interface Props {
  /** Wraps a sheet's content, to catch what it throws. */
  SheetGuard: ComponentType<{ children: ReactNode }>;
  children: ReactNode;
}

export function OverlayProvider({ SheetGuard, children }: Props): ReactNode {
  const [toast, setToast] = useState<{ serial: number; content?: ToastContent }>({ serial: 0 });
  const [sheet, setSheet] = useState<{ title: string; content: ReactNode }>();
  const closeToast = useCallback(() => setToast(({ serial }) => ({ serial })), []);
  const overlays = useMemo<Overlays>(
    () => ({
      showToast: (content) => setToast(({ serial }) => ({ serial: serial + 1, content })),
      closeToast,
      openSheet(title, content) {
        // In a browser the field keeps its claim on the focus, for when the sheet closes.
        if (Platform.OS !== 'web') Keyboard.dismiss();
        setSheet({ title, content });
      },
      closeSheet: () => setSheet(undefined),
    }),
    [closeToast],
  );

  return (
    <OverlayContext value={overlays}>
      {children}
      <ToastDock>
        {toast.content && <Toast key={toast.serial} {...toast.content} onClose={closeToast} />}
      </ToastDock>
      {sheet && (
        <Sheet title={sheet.title} onClose={overlays.closeSheet}>
          <SheetGuard>{sheet.content}</SheetGuard>
        </Sheet>
      )}
    </OverlayContext>
  );
}
