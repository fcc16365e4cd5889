import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

import { BREATH, FIRST_OPACITY, SETTLE_MS, type AppearProps } from './motion-values';

const useNativeDriver = true;

/** Runs an animation, or calls `skip` for someone who asked for reduced motion. Returns its stop. */
function play(animation: Animated.CompositeAnimation, skip: () => void): () => void {
  let stopped = false;
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
    if (stopped) return;
    if (reduced) skip();
    else animation.start();
  });
  return () => {
    stopped = true;
    animation.stop();
  };
}

/** Fades its children into place when it mounts. */
export function Appear(props: AppearProps): ReactNode {
  const { animate = true, fromY = 0, fromScale = 1, style, children } = props;
  const [progress] = useState(() => new Animated.Value(animate ? 0 : 1));
  useLayoutEffect(() => {
    progress.setValue(animate ? 0 : 1);
    if (!animate) return;
    const timing = { duration: SETTLE_MS, easing: Easing.out(Easing.cubic), useNativeDriver };
    return play(Animated.timing(progress, { ...timing, toValue: 1 }), () => progress.setValue(1));
  }, [animate, progress]);

  const between = (from: number, to: number): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [from, to] });
  const transform = [{ translateY: between(fromY, 0) }, { scale: between(fromScale, 1) }];
  return (
    <Animated.View style={{ ...style, opacity: between(FIRST_OPACITY, 1), transform }}>
      {children}
    </Animated.View>
  );
}

/** Dims and brightens its children for as long as it is mounted. */
export function Breathe({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const to = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: BREATH.ms, useNativeDriver });
    return play(Animated.loop(Animated.sequence([to(BREATH.opacity), to(1)])), () =>
      opacity.setValue(1),
    );
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
