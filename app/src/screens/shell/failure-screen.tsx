import { UserError } from '@notesort/core';
import AppWindow from 'lucide-react-native/icons/app-window';
import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { problemMessage } from '../../data/problem-message';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import type { Glyph } from '../../ui/icon';

function headline(error: unknown): { title: string; glyph: Glyph } {
  if (!(error instanceof UserError)) return { title: 'Notesort had to stop', glyph: TriangleAlert };
  if (error.code === 'database-in-use') return { title: 'Already open', glyph: AppWindow };
  return { title: 'Your notes cannot be opened', glyph: Database };
}

/** For a failed start, and for a screen that threw. It needs neither the core nor the router. */
export function FailureScreen({ error, retry }: { error: unknown; retry: () => void }): ReactNode {
  return (
    <View role="main" style={styles.screen}>
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <View role="alert">
          <EmptyState {...headline(error)} level={1} color="accent" message={problemMessage(error)}>
            <Button kind="primary" label="Try again" onPress={retry} />
          </EmptyState>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.paper },
}));
