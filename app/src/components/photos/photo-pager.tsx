import { useEffect, useRef, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { space } from '../../ui/tokens';
import { StoredImage } from '../stored-image';
import { shownSize, type PagerProps } from './pager-props';

/** Swipe for the next photo, pinch or double-tap to zoom, and swipe up or down to close. */
export function PhotoPager({ photos, index, onIndex, stage, onClose }: PagerProps): ReactNode {
  const gallery = useRef<GalleryRefType>(null);
  const shown = useRef(index);
  useEffect(() => {
    if (index !== shown.current) gallery.current?.setIndex(index);
  }, [index]);

  return (
    // A modal is a window of its own on Android, which gestures do not reach without a root.
    <GestureHandlerRootView>
      <Gallery
        ref={gallery}
        data={[...photos]}
        keyExtractor={({ id }) => id}
        initialIndex={index}
        windowSize={3}
        gap={space.lg}
        tapOnEdgeToItem={false}
        onIndexChange={(next) => {
          shown.current = next;
          onIndex(next);
        }}
        onSwipe={(direction) => (direction === 'up' || direction === 'down') && onClose()}
        renderItem={(photo, at) => (
          <StoredImage
            path={photo.localPath}
            label={`Photo ${at + 1}`}
            style={shownSize(photo, stage)}
          />
        )}
      />
    </GestureHandlerRootView>
  );
}
