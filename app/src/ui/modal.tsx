import type { ReactNode } from 'react';
import { Modal as NativeModal, View } from 'react-native';

export interface ModalProps {
  label: string;
  /** For the system's way out: Back, Escape, or VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}

/** A clear layer over the whole app, which keeps the focus to itself. Open while mounted. */
export function Modal({ label, onClose, children }: ModalProps): ReactNode {
  return (
    <NativeModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        {children}
      </View>
    </NativeModal>
  );
}
