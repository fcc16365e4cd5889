import { textProblem, type Note } from '@notesort/core';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useTypedDate, type TypedDate } from '../../components/dates/use-typed-date';
import type { PhotoIntake } from '../../components/photos/use-photo-intake';
import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useRepeatedLinkToast } from './repeated-link';

export interface Capture {
  text: string;
  problem: string | undefined;
  date: TypedDate;
  type: (text: string) => void;
  /** Adds text that a link brought. It is stored only once the user types or saves. */
  fill: (text: string) => void;
  save: () => void;
}

/** A save this soon after the last is the second half of a double tap. */
const DOUBLE_TAP_MS = 600;

function joinLines(...texts: string[]): string {
  return texts.filter((text) => text !== '').join('\n');
}

/** The capture field's text: kept as a draft, cleared at once by a save, put back if that fails. */
export function useCapture(onSaved: (note: Note) => void, intake: PhotoIntake): Capture {
  const core = useCore();
  const sayIfRepeated = useRepeatedLinkToast();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const date = useTypedDate(text);
  // Events can come faster than renders, so they read the text from here.
  const latest = useRef('');
  const savedAt = useRef(-Infinity);

  const hasPhoto = intake.photos.length + intake.arriving > 0;
  if (hasPhoto && problem === textProblem('')?.message) setProblem(undefined);

  const show = useCallback((next: string) => {
    latest.current = next;
    setText(next);
  }, []);
  const report = useCallback((error: unknown) => setProblem(problemMessage(error)), []);

  useEffect(() => {
    let current = true;
    core.draft.get().then((draft) => current && show(joinLines(draft, latest.current)), report);
    return () => {
      current = false;
    };
  }, [core, show, report]);

  function type(next: string): void {
    show(next);
    if (next === '') date.forget();
    const refusal = textProblem(next);
    setProblem(refusal?.code === 'text-too-long' ? refusal.message : undefined);
    core.draft.save(next).catch(report);
  }

  function fill(added: string): void {
    if (!latest.current.includes(added)) show(joinLines(latest.current, added));
  }

  function saved(note: Note): void {
    date.forget();
    onSaved(note);
    // Saving emptied the draft, but it may have waited for photos while the next note was begun.
    if (latest.current !== '') core.draft.save(latest.current).catch(report);
    sayIfRepeated(note);
  }

  function save(): void {
    const written = latest.current;
    if (written === '' && performance.now() - savedAt.current < DOUBLE_TAP_MS) return;
    const refusal = textProblem(written, hasPhoto);
    intake.setProblem(undefined);
    setProblem(refusal?.message);
    if (refusal) return;

    show('');
    savedAt.current = performance.now();
    const photosReady = hasPhoto ? core.photos.added() : Promise.resolve();
    photosReady
      .then(() =>
        core.notes.capture(written, {
          photos: hasPhoto ? 'draft' : [],
          noDate: date.isDismissedIn(written),
        }),
      )
      .then(saved, (error: unknown) => {
        type(joinLines(written, latest.current));
        report(error);
      });
  }

  return { text, problem, date, type, fill, save };
}
