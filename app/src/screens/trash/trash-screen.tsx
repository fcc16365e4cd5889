import { counted, DAYS_IN_TRASH } from '@notesort/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { NoteList } from '../../components/note-list';
import { useCommands } from '../../data/use-commands';
import { useNoteCounts } from '../../data/use-note-counts';
import { useNotePages } from '../../data/use-note-pages';
import { Button } from '../../ui/button';
import { Confirmation } from '../../ui/confirmation';
import { EmptyState } from '../../ui/empty-state';
import { useOverlays } from '../../ui/overlays';
import { Column, StackScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { DeletedCard } from './deleted-card';

const RULE = `Notes are erased ${DAYS_IN_TRASH} days after you delete them.`;

export function TrashScreen(): ReactNode {
  const pages = useNotePages(['deleted'], ({ trash }, after) => trash.list({ after }));
  const count = useNoteCounts({ shelf: 'deleted' })?.all ?? 0;
  return (
    <StackScreen title="Recently Deleted" actions={count > 0 && <EmptyButton count={count} />}>
      {count > 0 && (
        <Column>
          <Text variant="secondary" color="pencil" style={styles.rule}>
            {RULE}
          </Text>
        </Column>
      )}
      <NoteList
        pages={pages}
        renderCard={(note) => <DeletedCard note={note} />}
        empty={<EmptyState glyph={Trash2} title="No deleted notes" message={RULE} />}
      />
    </StackScreen>
  );
}

function EmptyButton({ count }: { count: number }): ReactNode {
  const { run } = useCommands();
  const { openSheet } = useOverlays();
  const ask = (): void =>
    openSheet(
      `Delete ${counted(count, 'note')} for good?`,
      <Confirmation
        message="Their text and photos are erased from this device. This cannot be undone."
        confirmLabel="Delete for good"
        onConfirm={() => run(({ trash }) => trash.empty())}
      />,
    );
  return <Button kind="plain" label="Empty" onPress={ask} />;
}

const styles = StyleSheet.create({
  rule: { paddingHorizontal: space.xs, paddingBottom: space.xs },
});
