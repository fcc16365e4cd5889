import { useEffect, useEffectEvent } from 'react';

import type { Shortcuts } from './use-shortcuts';

/** Holding a key down repeats only moves: never an archive or a delete. */
const REPEATING = ['j', 'k'];

let allowed = true;

/** The user's switch for every shortcut that is a printable character. */
export function allowCharacterShortcuts(allow: boolean): void {
  allowed = allow;
}

function isMeantForPage(event: KeyboardEvent): boolean {
  const typing = event.target instanceof Element && event.target.matches('input, textarea, select');
  const modified = event.ctrlKey || event.metaKey || event.altKey;
  if (typing || modified || event.defaultPrevented) return false;
  if (event.repeat && !REPEATING.includes(event.key)) return false;
  if (!allowed && event.key.length === 1) return false;
  return !document.querySelector('[aria-modal="true"]');
}

/** Single keys, which apply while no field has the focus and no sheet is open. */
export function useShortcuts(shortcuts: Shortcuts, enabled = true): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[event.key];
    if (!act || !isMeantForPage(event)) return;
    event.preventDefault();
    act();
  });
  useEffect(() => {
    if (!enabled) return;
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
}
