import type { Due } from '../model/due';
import type { Priority } from '../model/note';
import type { Instant } from '../model/time';

export interface ForeignImage {
  /** For the report, should the image not be kept. It never names a stored file. */
  readonly name: string;
  /** Called at most once, before the next item is asked for, and only if the note is new here. */
  bytes(): Promise<Uint8Array>;
}

/**
 * A note of another app. An importer only maps to this shape: splitting long text, shortening
 * labels, finding hashtags and the link, ids, photos and merging happen once, for all formats.
 */
export interface ForeignNote {
  readonly kind: 'note';
  /**
   * What makes this the same note in a later import: the app's own id if it has one, otherwise
   * the content, of any length. Never the file's name or a position in it. Notes of one source that
   * share a key are numbered, so repeated lines stay distinct.
   */
  readonly key: string;
  /** Title and body as plain text or Markdown, of any length, with the note's address in it. */
  readonly text: string;
  readonly createdAt?: Instant | undefined;
  readonly updatedAt?: Instant | undefined;
  /** As the other app spells them. Blank and repeated ones are dropped. */
  readonly tags?: readonly string[] | undefined;
  /** An item of a task app. So is any note that is done or due. The rest are sorted later. */
  readonly isTask?: boolean | undefined;
  readonly done?: boolean | undefined;
  readonly doneAt?: Instant | undefined;
  readonly archived?: boolean | undefined;
  readonly pinned?: boolean | undefined;
  readonly priority?: Priority | undefined;
  /** The due date, time and repeat, as wall-clock values. */
  readonly due?: Due | undefined;
  /** The title of the first address in the text, with entities decoded. */
  readonly linkTitle?: string | undefined;
  readonly images?: readonly ForeignImage[] | undefined;
  /** What the note had that has no place here. */
  readonly notKept?: readonly Remark[] | undefined;
}

/** The summary counts remarks by reason and gives a few examples of each. */
export interface Remark {
  /** The same words for every case of the kind: "Attachments other than images are not kept". */
  readonly reason: string;
  /** Which one it was: a file name, or the start of a note. It is shortened for display. */
  readonly what: string;
}

/** An item that gives no note, such as one in the other app's bin. */
export interface SkippedItem extends Remark {
  readonly kind: 'skipped';
}

export type ForeignItem = ForeignNote | SkippedItem;
