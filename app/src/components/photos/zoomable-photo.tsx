import type { Photo, Size } from '@notesort/core';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type PointerEvent,
  type ReactNode,
} from 'react';

import { StoredImage } from '../stored-image';
import { shownSize } from './pager-props';

const MAX_ZOOM = 6;
const DOUBLE_CLICK_ZOOM = 2.5;
const KEY_FACTORS: Record<string, number> = { '+': 1.5, '=': 1.5, '-': 1 / 1.5, '0': 0 };
const PAN_STEP = 80;
const PAN_KEYS: Record<string, readonly [number, number]> = {
  ArrowLeft: [-PAN_STEP, 0],
  ArrowRight: [PAN_STEP, 0],
  ArrowUp: [0, -PAN_STEP],
  ArrowDown: [0, PAN_STEP],
};

interface Point {
  clientX: number;
  clientY: number;
}

interface Props {
  photo: Photo;
  label: string;
  stage: Size;
  current: boolean;
  /** Only the photos next to the current one are decoded. */
  near: boolean;
}

/**
 * A page of the browser's viewer. It zooms by double click, by `+`, `-` and `0`, and by a pinch on
 * a trackpad. A pinch on a touch screen is left to the browser.
 */
export function ZoomablePhoto({ photo, label, stage, current, near }: Props): ReactNode {
  const page = useRef<HTMLDivElement>(null);
  const picture = useRef<HTMLDivElement>(null);
  const [zoom, setZoom] = useState(1);
  // The spot of the picture, in fractions of its size, that stays under the pointer.
  const anchor = useRef({ clientX: 0, clientY: 0, x: 0, y: 0 });
  if (!current && zoom !== 1) setZoom(1);

  function zoomTo(next: number, point?: Point): void {
    const box = picture.current?.getBoundingClientRect();
    if (!box) return;
    const { clientX, clientY } = point ?? { clientX: innerWidth / 2, clientY: innerHeight / 2 };
    const [x, y] = [(clientX - box.left) / box.width, (clientY - box.top) / box.height];
    anchor.current = { clientX, clientY, x, y };
    setZoom(Math.max(1, Math.min(MAX_ZOOM, next)));
  }

  useLayoutEffect(() => {
    const box = picture.current?.getBoundingClientRect();
    const { clientX, clientY, x, y } = anchor.current;
    if (!box) return;
    page.current?.scrollBy(box.left + x * box.width - clientX, box.top + y * box.height - clientY);
  }, [zoom]);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    const [factor, pan] = [KEY_FACTORS[event.key], PAN_KEYS[event.key]];
    if (factor !== undefined) zoomTo(zoom * factor);
    else if (pan && zoom > 1) page.current?.scrollBy(...pan);
    else return;
    event.preventDefault();
  });
  // A trackpad's pinch arrives as the wheel with Control held.
  const onWheel = useEffectEvent((event: WheelEvent) => {
    if (!event.ctrlKey) return;
    event.preventDefault();
    zoomTo(zoom * Math.exp(Math.max(-0.5, Math.min(0.5, -event.deltaY / 100))), event);
  });
  useEffect(() => {
    if (!current) return;
    const listening = new AbortController();
    const { signal } = listening;
    document.addEventListener('keydown', onKey, { signal });
    page.current?.addEventListener('wheel', onWheel, { signal, passive: false });
    return () => listening.abort();
  }, [current]);

  function drag(event: PointerEvent<HTMLDivElement>): void {
    if (event.pointerType !== 'mouse' || event.buttons !== 1) return;
    event.currentTarget.scrollBy(-event.movementX, -event.movementY);
  }

  const fitted = shownSize(photo, stage);
  const zoomed = zoom > 1;
  return (
    <div
      ref={page}
      role="group"
      aria-label="Plus and minus zoom, and the arrows move"
      aria-hidden={!current}
      tabIndex={current ? 0 : -1}
      onDoubleClick={(event) => zoomTo(zoomed ? 1 : DOUBLE_CLICK_ZOOM, event)}
      onPointerMove={drag}
      style={{
        ...PAGE,
        overflow: zoomed ? 'auto' : 'hidden',
        cursor: zoomed ? 'grab' : 'zoom-in',
      }}
    >
      <div ref={picture} style={{ margin: 'auto' }}>
        {near && (
          <StoredImage
            path={photo.localPath}
            label={label}
            style={{ width: fitted.width * zoom, height: fitted.height * zoom }}
          />
        )}
      </div>
    </div>
  );
}

const PAGE = {
  display: 'flex',
  flex: '0 0 100%',
  scrollSnapAlign: 'center',
  scrollSnapStop: 'always',
  scrollbarWidth: 'none',
  userSelect: 'none',
} as const;
