import { grouped, summaryInWords, type ImportSummary, type RemarkGroup } from '@notesort/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../ui/button';
import { Group } from '../../ui/group';
import { Notice } from '../../ui/notice';
import { useOverlays } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { SheetBody } from './sheet-body';

function whatFollows(summary: ImportSummary): string {
  const changed = summary.new + summary.updated + summary.restored;
  return [
    `From ${summary.formats.join(', ')}.`,
    changed === 0 && summary.unchanged > 0 && 'You already have these notes, or newer versions.',
    summary.setAside > 0 && 'What was replaced is in Recently Deleted.',
  ]
    .filter(Boolean)
    .join(' ');
}

function Remarks({ title, groups }: { title: string; groups: readonly RemarkGroup[] }): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Group title={title}>
      {groups.map(({ reason, count, examples }) => (
        <View key={reason} style={styles.remark}>
          <View style={styles.words}>
            <Text variant="label">{reason}</Text>
            {examples.map((example) => (
              <Text key={example} variant="secondary" color="pencil" numberOfLines={1}>
                {example}
              </Text>
            ))}
          </View>
          <Text variant="annotation" color="pencil">
            {grouped(count)}
          </Text>
        </View>
      ))}
    </Group>
  );
}

export function MergeSummary({ summary }: { summary: ImportSummary }): ReactNode {
  const { closeSheet } = useOverlays();
  const words = summaryInWords(summary);
  useAnnouncement(words);
  return (
    <SheetBody>
      <View role="status">
        <Notice glyph={CircleCheck} color="green" title={words} message={whatFollows(summary)} />
      </View>
      <Remarks title="Skipped" groups={summary.whySkipped} />
      <Remarks title="Not kept as it was" groups={summary.notKept} />
      <Button kind="primary" label="Done" onPress={closeSheet} />
    </SheetBody>
  );
}

export function TaskFailure({ message }: { message: string }): ReactNode {
  const { closeSheet } = useOverlays();
  useAnnouncement(message);
  return (
    <SheetBody>
      <View role="alert">
        <Notice
          glyph={CircleAlert}
          color="danger"
          title={message}
          message="Your notes have not been changed."
        />
      </View>
      <Button label="OK" onPress={closeSheet} />
    </SheetBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  remark: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  words: { flex: 1, gap: 2 },
}));
