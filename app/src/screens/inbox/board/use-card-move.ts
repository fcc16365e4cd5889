import type { Category, Note } from '@notesort/core';
import { createContext, useRef, useState, type RefObject } from 'react';
import { Animated, type View } from 'react-native';

import { feel } from '../../../adapters/haptics/haptics';
import { useCommands } from '../../../data/use-commands';
import { useOverlays } from '../../../ui/overlays';
import type { Drag } from '../../../ui/use-drag';
import { categoryAt, trayFrame, type BoardGeometry, type Point } from './board-geometry';

export interface CardMove {
  /** The card in the hand. */
  held: Note | undefined;
  /** Where letting go would file it. */
  target: Category | undefined;
  /** The pointer, within the board. */
  pointer: Animated.ValueXY;
  lift: (note: Note) => void;
  move: (drag: Drag) => void;
  drop: (drag: Drag) => void;
  cancel: () => void;
}

export const CardMoveContext = createContext<CardMove | null>(null);

const OFF_SCREEN = { x: -9999, y: -9999 };

/** Carries a card across the board. Dropping it on another category files it there. */
export function useCardMove(
  board: RefObject<View | null>,
  geometry: BoardGeometry,
  scrolled: RefObject<number>,
): CardMove {
  const { runUndoable } = useCommands();
  const { closeToast } = useOverlays();
  const [held, setHeld] = useState<Note>();
  const [target, setTarget] = useState<Category>();
  const [pointer] = useState(() => new Animated.ValueXY(OFF_SCREEN));
  const origin = useRef<Point>({ x: 0, y: 0 });

  function locate({ moveX, moveY }: Drag): { point: Point; category: Category | undefined } {
    const point = { x: moveX - origin.current.x, y: moveY - origin.current.y };
    const category = categoryAt(geometry, point, scrolled.current);
    return { point, category: category === held?.category ? undefined : category };
  }

  function cancel(): void {
    setHeld(undefined);
    setTarget(undefined);
    pointer.setValue(OFF_SCREEN);
  }

  return {
    held,
    target,
    pointer,
    cancel,
    lift(note) {
      board.current?.measure((_x, _y, _width, _height, x, y) => (origin.current = { x, y }));
      feel('lift');
      closeToast();
      setHeld(note);
    },
    move(drag) {
      const { point, category } = locate(drag);
      // The slip stops short of the tray, whose names it would hide.
      pointer.setValue({ x: point.x, y: Math.min(point.y, trayFrame(geometry).top) });
      if (category && category !== target) feel('tick');
      setTarget(category);
    },
    drop(drag) {
      const { category } = locate(drag);
      cancel();
      if (!held || !category) return;
      runUndoable(`Filed as ${category}`, ({ notes }) => notes.file([held.id], category));
    },
  };
}
