import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

const useNativeDriver = Platform.OS !== 'web';
const SETTLE_MS = 280;
const BREATH_MS = 900;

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

interface AppearProps {
  /** Off shows the children at once. Turning it on plays again, as a recycled row needs. */
  animate?: boolean;
  /** Where the children start, in points below their place. */
  fromY?: number;
  fromScale?: number;
  /** Plain layout values: an animated view cannot take themed styles. */
  style?: ViewStyle;
  children: ReactNode;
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
    <Animated.View style={{ ...style, opacity: progress, transform }}>{children}</Animated.View>
  );
}

/** Dims and brightens its children for as long as it is mounted. */
export function Breathe({ children }: { children: ReactNode }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const to = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: BREATH_MS, useNativeDriver });
    return play(Animated.loop(Animated.sequence([to(0.6), to(1)])), () => opacity.setValue(1));
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
