import { useSyncExternalStore } from 'react';

import { USUAL_TEXT_SIZE } from './tokens';

const listeners = new Set<() => void>();
const measure = (): number =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_TEXT_SIZE;
let scale = measure();

// No event tells of a change of the browser's font size, but a box of that size changes with it.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: absolute; width: 1rem';
new ResizeObserver(() => {
  scale = measure();
  listeners.forEach((listener) => listener());
}).observe(gauge);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
