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
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={screenLayout}
      tabBar={() => (
        <>
          <SyncBanner />
          <TabBar />
        </>
      )}
    />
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
  bar: {
    paddingBottom: rt.insets.bottom,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
}));
