import type { Category } from '@notesort/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CATEGORY_LOOKS } from '../../components/category-look';
import { GridPaper } from '../../ui/grid-paper';
import { Group } from '../../ui/group';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Swatch } from '../../ui/swatch';
import { Text } from '../../ui/text';
import { radius, space } from '../../ui/tokens';

/** Each card of the drawing, as the lengths of its lines. */
const SKETCH: readonly [Category, `${number}%`[][]][] = [
  ['task', [['90%', '55%'], ['70%'], ['85%']]],
  ['idea', [['95%', '85%', '40%'], ['60%']]],
  ['waiting', [['75%'], ['90%', '65%']]],
];

/** What the subscription unlocks on this platform, and nothing that it lacks. */
export function ProFeatures(): ReactNode {
  return (
    <Group>
      <BoardSketch />
      <Row
        glyph={Columns3}
        glyphColor="accent"
        label="The board"
        detail="Move a card to a column to file it"
      />
      <Row glyph={Palette} glyphColor="accent" label="Three themes" detail="Green, blue and purple">
        <View style={styles.swatches}>
          <Swatch accent="green" />
          <Swatch accent="blue" />
          <Swatch accent="purple" />
        </View>
      </Row>
      {Platform.OS === 'ios' && (
        <Row
          glyph={Smartphone}
          glyphColor="accent"
          label="The Lock Screen card"
          detail="Tick today’s tasks without opening the app. Needs iOS 18."
        />
      )}
    </Group>
  );
}

function BoardSketch(): ReactNode {
  return (
    <View aria-hidden style={styles.sketch}>
      <GridPaper />
      {SKETCH.map(([category, cards]) => (
        <View key={category} style={styles.column}>
          <View style={styles.heading}>
            <Icon {...CATEGORY_LOOKS[category]} size={13} />
            <Text
              variant="annotation"
              color={CATEGORY_LOOKS[category].color}
              maxFontSizeMultiplier={1.2}
            >
              {category}
            </Text>
          </View>
          {cards.map((lines) => (
            <View key={lines.join()} style={styles.card}>
              {lines.map((width) => (
                <View key={width} style={styles.line(width)} />
              ))}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  sketch: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    backgroundColor: theme.colors.paper,
  },
  column: { flex: 1, gap: space.sm - 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginBottom: 2 },
  card: {
    gap: 6,
    padding: 10,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
  line: (width: `${number}%`) => ({
    width,
    height: 5,
    borderRadius: 3,
    backgroundColor: theme.colors.rule,
  }),
  swatches: { flexDirection: 'row', gap: space.xs },
}));
