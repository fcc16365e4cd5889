import { usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../../ui/icon';
import { openTab } from '../../ui/navigation';
import { Text } from '../../ui/text';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TABS, type Tab } from './tabs';

// VoiceOver has no word for a tab, but says "tab, 2 of 5" of a button in a tab bar.
const IOS = Platform.OS === 'ios';

/** The tab on screen or, under a pushed screen, the one that it was opened from. */
function useCurrentTab(): Tab | undefined {
  const path = usePathname();
  const onScreen = TABS.find((tab) => tab.path === path);
  const [last, setLast] = useState(onScreen ?? TABS[0]);
  if (onScreen && onScreen !== last) setLast(onScreen);
  return onScreen ?? last;
}

export function TabList({ vertical = false }: { vertical?: boolean }): ReactNode {
  const current = useCurrentTab();
  return (
    <View
      accessibilityRole={IOS ? 'tabbar' : 'tablist'}
      style={vertical ? styles.column : styles.row}
    >
      {TABS.map((tab) => {
        const selected = tab === current;
        return (
          <Touchable
            key={tab.path}
            role={IOS ? 'button' : 'tab'}
            accessibilityShowsLargeContentViewer={!vertical}
            accessibilityLargeContentTitle={tab.label}
            aria-selected={selected}
            feedback={vertical && !selected ? 'fill' : 'fade'}
            onPress={() => openTab(tab.path)}
            style={vertical ? [styles.line, selected && styles.selectedLine] : styles.cell}
          >
            {selected && <View style={vertical ? styles.sideMark : styles.topMark} />}
            <Icon
              glyph={tab.glyph}
              size={vertical ? 20 : 22}
              color={selected ? 'accent' : 'pencil'}
            />
            <Text
              variant={vertical ? 'strong' : 'caption'}
              color={selected ? 'ink' : 'pencil'}
              maxFontSizeMultiplier={vertical ? undefined : 1.3}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', height: size.tabBar },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  column: { gap: 2 },
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.slip,
  },
  topMark: {
    position: 'absolute',
    top: -1,
    width: space.xxl,
    height: 3,
    borderBottomLeftRadius: 2,
    borderBottomRightRadius: 2,
    backgroundColor: theme.colors.accent,
  },
  sideMark: {
    position: 'absolute',
    left: 0,
    width: 3,
    height: 20,
    borderRadius: 2,
    backgroundColor: theme.colors.accent,
  },
  selectedLine: { backgroundColor: theme.colors.pressed },
}));
