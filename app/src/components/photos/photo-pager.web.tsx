import { useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';

import type { PagerProps } from './pager-props';
import { ZoomablePhoto } from './zoomable-photo';

const STRIP = {
  display: 'flex',
  height: '100%',
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehavior: 'contain',
} as const;

/** The browser's own scrolling does the swiping, with a finger or a trackpad. */
export function PhotoPager({ photos, index, onIndex, stage }: PagerProps): ReactNode {
  const strip = useRef<HTMLDivElement>(null);
  const indexAt = ({ scrollLeft, clientWidth }: HTMLElement): number =>
    Math.round(scrollLeft / clientWidth);

  useLayoutEffect(() => {
    const element = strip.current;
    if (element && indexAt(element) !== index) element.scrollLeft = index * element.clientWidth;
  }, [index, stage.width]);

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const last = photos.length - 1;
    const target = { ArrowLeft: index - 1, ArrowRight: index + 1, Home: 0, End: last }[event.key];
    if (target === undefined || event.altKey || event.metaKey || event.defaultPrevented) return;
    event.preventDefault();
    onIndex(Math.max(0, Math.min(last, target)));
  });
  useEffect(() => {
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, []);

  return (
    <div ref={strip} style={STRIP} onScroll={(event) => onIndex(indexAt(event.currentTarget))}>
      {photos.map((photo, at) => (
        <ZoomablePhoto
          key={photo.id}
          photo={photo}
          label={`Photo ${at + 1}`}
          stage={stage}
          current={at === index}
          near={Math.abs(at - index) <= 1}
        />
      ))}
    </div>
  );
}
