import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../../ui/text';
import { size, space } from '../../ui/tokens';
import logo from '../../../assets/favicon.png';
import { TabList } from './tab-list';

export function Sidebar(): ReactNode {
  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={styles.brand}>
        <Image aria-hidden source={logo} style={styles.logo} />
        <Text variant="heading">Notesort</Text>
      </View>
      <TabList vertical />
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  sidebar: {
    width: size.sidebar + rt.insets.left,
    gap: space.md,
    paddingTop: rt.insets.top + space.xl,
    paddingLeft: rt.insets.left + space.md,
    paddingRight: space.md,
    borderRightWidth: 1,
    borderRightColor: theme.colors.rule,
    backgroundColor: theme.colors.slip,
  },
  brand: {
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  logo: { width: 28, height: 28 },
}));
