import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

function hasLostFocus(): boolean {
  const holder = document.activeElement;
  return holder === document.body || !holder?.checkVisibility({ visibilityProperty: true });
}

/**
 * Names the browser's tab after the screen in front. If the focus went with the screen before, it
 * goes to the control that the user left this one by, or else to its heading.
 */
export function useArrival(screen: RefObject<View | null>, title: string): void {
  const inFront = useIsFocused();
  const leftBy = useRef<HTMLElement>(null);

  useEffect(() => {
    if (inFront) document.title = `${title} · Notesort`;
  }, [inFront, title]);

  useEffect(() => {
    const main = screen.current;
    if (!inFront || !(main instanceof HTMLElement)) return;
    const remember = ({ target }: FocusEvent): void => {
      // A field would raise the on-screen keyboard, and swallow the shortcuts.
      const isButton = target instanceof HTMLElement && !target.matches('input, textarea');
      leftBy.current = isButton ? target : null;
    };
    const frame = requestAnimationFrame(() => {
      for (const place of [leftBy.current, main.querySelector('h1')]) {
        if (hasLostFocus()) place?.focus({ preventScroll: true });
      }
    });
    main.addEventListener('focusin', remember);
    return () => {
      cancelAnimationFrame(frame);
      main.removeEventListener('focusin', remember);
    };
  }, [inFront, screen]);
}
