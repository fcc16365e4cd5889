import {
  MAX_PHOTOS,
  TOO_MANY_PHOTOS,
  type ImageSource,
  type Photo,
  type PhotoPlace,
} from '@notesort/core';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { listenForImages } from '../../adapters/photos/image-drops';
import { useCore } from '../../data/core-provider';
import { problemMessage } from '../../data/problem-message';
import { useCommands } from '../../data/use-commands';
import { useOverlays } from '../../ui/overlays';

export interface PhotoIntake {
  photos: readonly Photo[];
  /** How many more are being made ready. */
  arriving: number;
  /** How many more would fit after those. */
  room: number;
  /** A file is being held over the window. */
  hovering: boolean;
  problem: string | undefined;
  setProblem: (problem: string | undefined) => void;
  add: (images: readonly ImageSource[]) => void;
  remove: (photo: Photo) => void;
}

const MOST_REASONS = 3;

/** Says why images were left out, in a few lines however many there were. */
function summarise(problems: readonly Error[]): string | undefined {
  const surplus = problems.filter(({ message }) => message === TOO_MANY_PHOTOS).length;
  const reasons = [...new Set(problems.map(({ message }) => message))].filter(
    (message) => message !== TOO_MANY_PHOTOS,
  );
  const lines = reasons.slice(0, MOST_REASONS);
  if (reasons.length > lines.length) {
    lines.push(`${reasons.length - lines.length} more could not be added.`);
  }
  if (surplus > 0) {
    lines.push(`${TOO_MANY_PHOTOS} ${surplus === 1 ? 'One was' : `${surplus} were`} left out.`);
  }
  return lines.join('\n') || undefined;
}

/** Shows a problem in place, or as a toast if the user has left the screen by then. */
function useProblem(): [string | undefined, PhotoIntake['setProblem']] {
  const { showToast } = useOverlays();
  const [problem, setProblem] = useState<string>();
  const left = useRef(false);
  useEffect(() => {
    left.current = false;
    return () => void (left.current = true);
  }, []);
  const report = useCallback(
    (message: string | undefined) =>
      left.current && message ? showToast({ message }) : setProblem(message),
    [showToast],
  );
  return [problem, report];
}

/** Adds and removes a place's photos. While its screen is in front, it takes pastes and drops. */
export function usePhotoIntake(place: PhotoPlace, photos: readonly Photo[]): PhotoIntake {
  const core = useCore();
  const client = useQueryClient();
  const { runUndoable } = useCommands();
  const [problem, setProblem] = useProblem();
  const [hovering, setHovering] = useState(false);
  // The number that there will be, so that a photo takes its placeholder's place in one step.
  const [expected, setExpected] = useState(0);
  const batches = useRef(0);
  const held = photos.length;

  async function store(images: readonly ImageSource[]): Promise<void> {
    batches.current += 1;
    setProblem(undefined);
    setExpected((before) => Math.min(MAX_PHOTOS, Math.max(before, held) + images.length));
    const refusal = await core.photos.add(place, images).then(summarise, problemMessage);
    if (refusal) setProblem(refusal);
    await client.invalidateQueries(undefined, { cancelRefetch: false });
    batches.current -= 1;
    if (batches.current === 0) setExpected(0);
  }

  function add(images: readonly ImageSource[]): void {
    if (images.length > 0) void store(images);
  }

  const latestAdd = useRef(add);
  useEffect(() => void (latestAdd.current = add));
  useFocusEffect(
    useCallback(
      () => listenForImages({ onImages: (all) => latestAdd.current(all), onHover: setHovering }),
      [],
    ),
  );

  return {
    photos,
    arriving: Math.max(0, expected - held),
    room: MAX_PHOTOS - Math.max(expected, held),
    hovering,
    problem,
    setProblem,
    add,
    remove(photo) {
      setProblem(undefined);
      runUndoable('Photo removed', () => core.photos.remove(place, photo.id));
    },
  };
}
