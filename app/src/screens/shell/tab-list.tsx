import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { TABS, type Tab } from './tabs';

/** The tab on screen or, under a pushed screen, the one that it was opened from. */
function useCurrentTab(): Tab | undefined {
  const path = usePathname();
  const onScreen = TABS.find((tab) => tab.path === path);
  const [last, setLast] = useState(onScreen);
  if (onScreen && onScreen !== last) setLast(onScreen);
  return onScreen ?? last;
}

export function openTab(tab: Pick<Tab, 'path'>): void {
  if (router.canDismiss()) router.dismissTo(tab.path);
  else router.navigate(tab.path);
}

export function TabList({ vertical = false }: { vertical?: boolean }): ReactNode {
  const current = useCurrentTab();
  return (
    <View role="tablist" style={vertical ? styles.column : styles.row}>
      {TABS.map((tab) => {
        const selected = tab === current;
        return (
          <Touchable
            key={tab.path}
            role="tab"
            aria-selected={selected}
            feedback={vertical && !selected ? 'fill' : 'fade'}
            onPress={() => openTab(tab)}
            style={vertical ? [styles.line, selected && styles.selectedLine] : styles.cell}
          >
            <Icon
              glyph={tab.glyph}
              size={vertical ? 20 : 22}
              color={selected ? 'accent' : 'pencil'}
            />
            <Text
              variant={vertical ? 'strong' : 'caption'}
              color={selected ? 'ink' : 'pencil'}
              maxFontSizeMultiplier={1.4}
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
  selectedLine: { backgroundColor: theme.colors.pressed },
}));
