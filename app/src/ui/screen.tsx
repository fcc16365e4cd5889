import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './button';
import { Text } from './text';
import { size, space } from './tokens';
import { usePane } from './use-pane';

interface ScreenProps {
  title: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab: a large title, clear of the status bar and the keyboard. */
export function TabScreen({ title, actions, children }: ScreenProps): ReactNode {
  const { wide, gutter } = usePane();
  return (
    <View role="main" style={styles.screen(!wide)}>
      <View style={styles.header(gutter, wide)}>
        <Text role="heading" variant="title" style={styles.grow}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Leaves a pushed screen, also one that was opened by its address and has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The frame of a pushed screen, with a way back. */
export function StackScreen({ title, actions, children }: ScreenProps): ReactNode {
  const { wide, gutter } = usePane();
  return (
    <View role="main" style={styles.screen(false)}>
      <View style={styles.header(gutter - space.md, wide)}>
        <View style={styles.side('flex-start')}>
          <Button kind="plain" glyph={ChevronLeft} label="Back" onPress={goBack} />
        </View>
        <Text role="heading" variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.side('flex-end')}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

/** Keeps fixed content within the screen's measure. */
export function Column({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.column(usePane().gutter)}>{children}</View>;
}

/** Sections that scroll, within the screen's measure. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = usePane();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.column(gutter), styles.sections]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  screen: (aboveTabBar: boolean) => ({
    flex: 1,
    backgroundColor: theme.colors.paper,
    paddingTop: rt.insets.top,
    paddingBottom: Math.max(0, rt.insets.ime - (aboveTabBar ? size.tabBar + rt.insets.bottom : 0)),
  }),
  header: (gutter: number, wide: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touch,
    marginHorizontal: gutter,
    marginTop: wide ? space.xl : space.md,
    marginBottom: space.sm,
  }),
  grow: { flex: 1 },
  side: (justifyContent: 'flex-start' | 'flex-end') => ({
    flex: 1,
    flexDirection: 'row',
    justifyContent,
  }),
  column: (gutter: number) => ({ paddingHorizontal: gutter }),
  sections: { gap: space.xl, paddingTop: space.xs, paddingBottom: rt.insets.bottom + space.xxl },
}));
