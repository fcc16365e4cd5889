import { AccessibilityInfo, type ScrollView } from 'react-native';

/** Glides a row to `x`, or jumps there for someone who asked for reduced motion. */
export function scrollGently(row: ScrollView | null, x: number): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
    row?.scrollTo({ x, animated: !reduced }),
  );
}
