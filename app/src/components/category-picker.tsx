import { CATEGORIES, CATEGORY_MEANINGS, type Core, type Note, type Undo } from '@notesort/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommands } from '../data/use-commands';
import { useSortsByHand } from '../data/use-sorts-by-hand';
import { useOverlays } from '../ui/overlays';
import { ChoiceRow, Row } from '../ui/row';
import { CATEGORY_LOOKS } from './category-look';

/** Carries out the choice in place of the picker. `done` reads like "filed as idea". */
type Apply = (done: string, command: (core: Core) => Promise<Undo>) => void;

/** Returns a function that opens the picker for one note or several. */
export function useCategoryPicker(): (notes: readonly Note[], apply?: Apply) => void {
  const { openSheet } = useOverlays();
  return (notes, apply) => openSheet('File as', <CategoryPicker notes={notes} apply={apply} />);
}

function CategoryPicker({ notes, apply }: { notes: readonly Note[]; apply?: Apply }): ReactNode {
  const { closeSheet } = useOverlays();
  const { run } = useCommands();
  const byHand = useSortsByHand();
  const ids = notes.map((note) => note.id);

  const shared = CATEGORIES.find((one) => notes.every((note) => note.category === one));
  const choose: Apply = (done, command) => {
    closeSheet();
    if (apply) apply(done, command);
    else run(command);
  };

  return (
    <>
      <View role="radiogroup" aria-label="Category">
        {CATEGORIES.map((category) => (
          <ChoiceRow
            key={category}
            label={CATEGORY_LOOKS[category].name}
            detail={CATEGORY_MEANINGS[category]}
            glyph={CATEGORY_LOOKS[category].glyph}
            glyphColor={CATEGORY_LOOKS[category].color}
            chosen={category === shared}
            tabIndex={category === CATEGORIES[0] && !shared ? 0 : undefined}
            onPress={() => choose(`filed as ${category}`, (core) => core.notes.file(ids, category))}
          />
        ))}
      </View>
      {!byHand && notes.some((note) => note.categorySource === 'user') && (
        <Row
          label="Sort automatically"
          glyph={Sparkles}
          glyphColor="accent"
          onPress={() =>
            choose('handed back to the model', (core) => core.notes.sortAutomatically(ids))
          }
        />
      )}
    </>
  );
}
