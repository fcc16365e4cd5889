import { counted } from '@notesort/core';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';

import { useLive } from '../../data/use-live';
import { EmptyState } from '../../ui/empty-state';
import { Group } from '../../ui/group';
import { LinkRow } from '../../ui/link-row';
import { useOverlays } from '../../ui/overlays';
import { ScrollColumn, StackScreen } from '../../ui/screen';
import { TagEditor } from './tag-editor';

export function TagsScreen(): ReactNode {
  const tags = useLive(['tag-uses'], (core) => core.tags.uses());
  const { openSheet } = useOverlays();
  return (
    <StackScreen title="Tags">
      <ScrollColumn>
        {tags?.length === 0 && (
          <EmptyState
            glyph={Hash}
            title="No tags yet"
            message="Write #word in a note, or add a tag while a note is open."
          />
        )}
        {!!tags?.length && (
          <Group footer="Tap a tag to rename, merge or delete it. The words of your notes stay as you wrote them.">
            {tags.map((tag) => (
              <LinkRow
                key={tag.id}
                glyph={Hash}
                label={tag.name}
                count={tag.count}
                aria-label={`${tag.name}, ${counted(tag.count, 'note')}`}
                onPress={() => openSheet(`#${tag.name}`, <TagEditor tag={tag} />)}
              />
            ))}
          </Group>
        )}
      </ScrollColumn>
    </StackScreen>
  );
}
