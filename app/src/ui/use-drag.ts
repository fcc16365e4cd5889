import { useLayoutEffect, useState } from 'react';
import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type PanResponderGestureState,
} from 'react-native';

export type Drag = PanResponderGestureState;

interface DragHandlers {
  /** Whether this movement is the drag, which then takes the touch from any control within. */
  begins: (drag: Drag, event: GestureResponderEvent) => boolean;
  onStart: () => void;
  onMove: (drag: Drag) => void;
  onRelease: (drag: Drag) => void;
  /** The system took the touch, as for a scroll or a call. */
  onCancel: () => void;
}

function createResponder(current: () => DragHandlers): GestureResponderHandlers {
  return PanResponder.create({
    onMoveShouldSetPanResponderCapture: (event, drag) => current().begins(drag, event),
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: () => current().onStart(),
    onPanResponderMove: (_, drag) => current().onMove(drag),
    onPanResponderRelease: (_, drag) => current().onRelease(drag),
    onPanResponderTerminate: () => current().onCancel(),
  }).panHandlers;
}

/** Props for a view that a finger or a mouse can drag. The gesture outlives renders. */
export function useDrag(handlers: DragHandlers): GestureResponderHandlers {
  const [{ props, update }] = useState(() => {
    let latest = handlers;
    return {
      props: createResponder(() => latest),
      update: (next: DragHandlers) => void (latest = next),
    };
  });
  useLayoutEffect(() => update(handlers));
  return props;
}
