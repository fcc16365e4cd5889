import type { ReactNode } from 'react';

import { RestoreOffer } from '../../components/backup/restore-offer';
import { LayoutChoice } from '../../components/layout-choice';
import { NoteList } from '../../components/note-list';
import { Column, TabScreen } from '../../ui/screen';
import { CaptureField } from './capture-field';
import { CategoryFilter } from './category-filter';
import { InboxEmpty } from './inbox-empty';
import { useInbox } from './use-inbox';

export function InboxScreen(): ReactNode {
  const inbox = useInbox();
  return (
    <TabScreen title="Inbox" actions={<LayoutChoice iconsOnly />}>
      <Column>
        <CaptureField onSaved={inbox.showSaved} />
        <RestoreOffer />
      </Column>
      <CategoryFilter value={inbox.category} onChange={inbox.setCategory} />
      <NoteList
        pages={inbox.pages}
        layout={inbox.layout}
        topic={inbox.category}
        newNoteId={inbox.newNoteId}
        empty={<InboxEmpty category={inbox.category} />}
      />
    </TabScreen>
  );
}
