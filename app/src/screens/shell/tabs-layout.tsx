import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { usePane } from '../../ui/use-pane';
import { SyncBanner } from '../sync/sync-banner';
import { screenLayout } from './screen-options';
import { TabList } from './tab-list';

export function TabsLayout(): ReactNode {
  return (
    // The bar is drawn last but comes first, or the Tab key would have to cross every note for it.
    <View style={styles.upwards}>
      <TabBar />
      <SyncBanner />
      <View style={styles.screens}>
        <Tabs
          backBehavior="history"
          screenOptions={{ headerShown: false }}
          screenLayout={screenLayout}
          tabBar={() => null}
        />
      </View>
    </View>
  );
}

function TabBar(): ReactNode {
  if (usePane().wide) return null;
  return (
    <View role="navigation" style={styles.bar}>
      <TabList />
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  upwards: { flex: 1, flexDirection: 'column-reverse' },
  screens: { flex: 1 },
  bar: {
    paddingBottom: rt.insets.bottom,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
}));
