import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import type { Ink } from './themes';
import { cover, radius, space } from './tokens';
import { useDrag, type Drag } from './use-drag';

interface SwipeAction {
  label: string;
  glyph: Glyph;
  color: Ink;
  onSwipe: () => void;
}

interface Props {
  rightwards: SwipeAction;
  leftwards: SwipeAction;
  enabled: boolean;
  /** The child comes back at once when this changes, as when a list recycles the row. */
  version: string;
  /** Letting go would now act. */
  onArmed: () => void;
  children: ReactNode;
}

const SLOP = 12;
const ARMED_AT = { share: 0.4, most: 110 };
/** A row is measured when it is first dragged, so that drawing a list measures none. */
const UNMEASURED_WIDTH = 400;
const SLIDE_MS = 160;
/** A row that is still here by then, since its action failed, slides back. */
const GIVE_UP_MS = 1500;

interface Swipe {
  side: 1 | -1;
  stage: 'moving' | 'armed' | 'gone';
  version: string;
}

/** Slides aside to reveal an action, and takes it when let go far enough out. */
export function Swipeable(props: Props): ReactNode {
  const { rightwards, leftwards, enabled, version, onArmed, children } = props;
  const [offset] = useState(() => new Animated.Value(0));
  const row = useRef<View>(null);
  const [width, setWidth] = useState(UNMEASURED_WIDTH);
  const [swipe, setSwipe] = useState<Swipe>();
  if (swipe && swipe.version !== version) setSwipe(undefined);
  const actionOn = (side: number): SwipeAction => (side > 0 ? rightwards : leftwards);
  const isArmed = ({ dx }: Drag): boolean =>
    Math.abs(dx) > Math.max(SLOP, Math.min(ARMED_AT.most, width * ARMED_AT.share));

  useLayoutEffect(() => {
    if (!swipe) offset.setValue(0);
  }, [offset, swipe]);
  useEffect(() => {
    if (swipe?.stage !== 'gone') return;
    const timer = setTimeout(() => setSwipe(undefined), GIVE_UP_MS);
    return () => clearTimeout(timer);
  }, [swipe]);

  async function slide(toValue: number, then: () => void): Promise<void> {
    const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : SLIDE_MS;
    const easing = Easing.out(Easing.cubic);
    Animated.timing(offset, { toValue, duration, easing, useNativeDriver: false }).start(then);
  }
  const slideBack = (): void => void slide(0, () => setSwipe(undefined));

  const dragProps = useDrag({
    begins: ({ dx, dy }) => enabled && !swipe && Math.abs(dx) > Math.max(SLOP, 2 * Math.abs(dy)),
    onStart() {
      row.current?.measure((_x, _y, measured) => setWidth(measured));
      setSwipe({ side: 1, stage: 'moving', version });
    },
    onMove(drag) {
      offset.setValue(drag.dx);
      const [side, stage] = [drag.dx < 0 ? -1 : 1, isArmed(drag) ? 'armed' : 'moving'] as const;
      if (!swipe || (side === swipe.side && stage === swipe.stage)) return;
      if (stage === 'armed') onArmed();
      setSwipe({ side, stage, version });
    },
    onRelease(drag) {
      if (!swipe || !isArmed(drag)) return slideBack();
      const side = drag.dx < 0 ? -1 : 1;
      setSwipe({ side, stage: 'gone', version });
      void slide(side * width, actionOn(side).onSwipe);
    },
    onCancel: slideBack,
  });

  return (
    <View {...dragProps} ref={row} style={[styles.row, swipe && styles.clipped]}>
      {swipe && <Underlay {...swipe} action={actionOn(swipe.side)} />}
      <Animated.View style={{ transform: [{ translateX: offset }] }}>{children}</Animated.View>
      {/* A mouse button that comes up over the child would click it. */}
      {swipe && <View style={styles.cover} />}
    </View>
  );
}

function Underlay({ action, side, stage }: Swipe & { action: SwipeAction }): ReactNode {
  const armed = stage !== 'moving';
  const color = armed ? 'slip' : action.color;
  return (
    <View aria-hidden style={[styles.cover, styles.underlay(action.color, armed, side)]}>
      <View style={styles.action}>
        <Icon glyph={action.glyph} color={color} />
        <Text variant="annotation" color={color}>
          {action.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { borderRadius: radius.slip, _web: { touchAction: 'pan-y pinch-zoom', userSelect: 'none' } },
  clipped: { overflow: 'hidden' },
  cover: { ...cover },
  underlay: (color: Ink, armed: boolean, side: number) => ({
    justifyContent: 'center',
    alignItems: side > 0 ? 'flex-start' : 'flex-end',
    paddingHorizontal: space.lg,
    borderRadius: radius.slip,
    backgroundColor: armed ? theme.colors[color] : theme.washes[color],
  }),
  action: { alignItems: 'center', gap: space.xs },
}));
