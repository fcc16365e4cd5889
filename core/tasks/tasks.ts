import { fileAs } from '../model/filing';
import type { Context } from '../store/context';
import { editNotes, type Undo } from '../store/edit-notes';

export interface Tasks {
  /** Ticking counts as choosing task. */
  setDone(id: string, done: boolean): Promise<Undo>;
}

export function createTasks(context: Context): Tasks {
  return {
    setDone: (id, done) =>
      editNotes(context, [id], (note, now) =>
        done
          ? { ...fileAs(note, 'task'), done, doneAt: note.doneAt ?? now.toISOString() }
          : { done, doneAt: null },
      ),
  };
}
