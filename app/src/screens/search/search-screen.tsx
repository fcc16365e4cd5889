import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { NoteList } from '../../components/note-list';
import { useNotePages } from '../../data/use-note-pages';
import { EmptyState } from '../../ui/empty-state';
import { Column, TabScreen } from '../../ui/screen';
import { useDebounced } from '../../ui/use-debounced';
import { SearchField } from './search-field';
import { SearchSummary } from './search-summary';

const DEBOUNCE_MS = 120;

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const [includeDone, setIncludeDone] = useState(true);
  const query = useDebounced(typed.trim(), DEBOUNCE_MS);
  const pages = useNotePages(['search', query, includeDone], (core, after) =>
    core.search.find(query, { includeDone, after }),
  );

  return (
    <TabScreen title="Search">
      <Column>
        <SearchField value={typed} onChange={setTyped} />
        <SearchSummary pages={pages} includeDone={includeDone} onIncludeDone={setIncludeDone} />
      </Column>
      <NoteList
        pages={pages}
        query={query}
        topic={query}
        empty={query ? <NoMatch includeDone={includeDone} /> : <Invitation />}
      />
    </TabScreen>
  );
}

function Invitation(): ReactNode {
  return (
    <EmptyState
      glyph={Search}
      title="Find any note"
      message="Type part of a word, a link’s title or a #tag. Order and accents don’t matter."
    />
  );
}

function NoMatch({ includeDone }: { includeDone: boolean }): ReactNode {
  return (
    <EmptyState
      glyph={SearchX}
      title="No notes match"
      message={`Try fewer or shorter words${includeDone ? '' : ', or include completed notes'}.`}
    />
  );
}
