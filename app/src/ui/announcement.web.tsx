import type { ReactNode } from 'react';

const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  overflow: 'hidden',
  opacity: 0,
} as const;

export function Announcement({ message }: { message: string | undefined }): ReactNode {
  return (
    <div aria-live="polite" style={UNSEEN}>
      {message}
    </div>
  );
}
