import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const AT_REST_MS = 150;

const indexes = new WeakMap<Element, number>();
const timers = new WeakMap<Element, ReturnType<typeof setTimeout>>();

function putInOrder(list: Element): void {
  const cells = [...list.children].filter((child) => indexes.has(child));
  const sorted = [...cells].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  if (sorted.every((cell, at) => cell === cells[at])) return;
  // Moving an element takes its focus away, so the others move around that one.
  const kept = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[kept]?.before(...sorted.slice(0, kept));
  sorted[kept]?.after(...sorted.slice(kept + 1));
}

interface Props extends ViewProps {
  index: number;
  ref: RefObject<View | null>;
}

/**
 * FlashList leaves recycled rows in any order in the page, which is the order that the Tab key
 * and screen readers follow. These cells put themselves right once the list is at rest.
 */
export function ListCell({ index, ref, onLayout, ...rest }: Props): ReactNode {
  useLayoutEffect(() => {
    const cell = ref.current;
    if (!(cell instanceof Element) || !cell.parentElement) return;
    const list = cell.parentElement;
    indexes.set(cell, index);
    clearTimeout(timers.get(list));
    timers.set(list, setTimeout(putInOrder, AT_REST_MS, list));
  }, [index, ref]);

  // A view's own `onLayout` also works out its place in the page, which is slow.
  const resized = useEffectEvent(({ width, height }: DOMRectReadOnly) =>
    onLayout?.({ nativeEvent: { layout: { width, height } } } as LayoutChangeEvent),
  );
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) => entry && resized(entry.contentRect));
    if (ref.current instanceof Element) observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return <View {...rest} ref={ref} />;
}
