import { useAnnouncement } from './use-announcement';

/** Tells a screen reader of something that everyone else can see for themselves. */
export function Announcement({ message }: { message: string | undefined }): null {
  useAnnouncement(message);
  return null;
}
