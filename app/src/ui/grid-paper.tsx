import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { cover } from './tokens';
import { useColors } from './use-colors';

const CELL = 16;
const BLOCK = CELL * 5;

const cross = (at: number): string => `M${at + 0.5} 0V${BLOCK}M0 ${at + 0.5}H${BLOCK}`;
const FINE_LINES = [1, 2, 3, 4].map((line) => cross(line * CELL)).join('');

/** Fills its parent with squared paper, with a heavier line every fifth. */
export function GridPaper(): ReactNode {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden testID="grid-paper" style={styles.paper}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={BLOCK} height={BLOCK} patternUnits="userSpaceOnUse">
            <Path d={FINE_LINES} stroke={colors.gridLine} />
            <Path d={cross(0)} stroke={colors.rule} strokeOpacity={0.8} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { ...cover, pointerEvents: 'none' },
});
