import type { Settings } from '@notesort/core';
import Cpu from 'lucide-react-native/icons/cpu';
import Hand from 'lucide-react-native/icons/hand';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCommands } from '../../data/use-commands';
import { useLive } from '../../data/use-live';
import { useSettings } from '../../data/use-settings';
import { Group } from '../../ui/group';
import type { Glyph } from '../../ui/icon';
import { ChoiceRow } from '../../ui/row';

const CHOICES: readonly {
  sorting: Settings['sorting'];
  label: string;
  detail: string;
  glyph: Glyph;
}[] = [
  {
    sorting: 'automatic',
    label: 'Automatic',
    detail: 'Apple’s model where there is one, otherwise the built-in model',
    glyph: Sparkles,
  },
  { sorting: 'built-in', label: 'Built-in', detail: 'Always Notesort’s own model', glyph: Cpu },
  { sorting: 'off', label: 'Off', detail: 'Choose each category yourself', glyph: Hand },
];

export function SortingSection(): ReactNode {
  const settings = useSettings();
  const { run } = useCommands();
  const whyNotSystem = useLive(['why-not-system'], (core) => core.sorting.whyNotSystem());
  return (
    <Group
      title="Sorting"
      footer="Sorting happens on this device. Your words are never sent away for it."
    >
      <View role="radiogroup" aria-label="Sorting">
        {CHOICES.map(({ sorting, ...labels }) => (
          <ChoiceRow
            key={sorting}
            {...labels}
            detail={
              sorting === 'automatic' && whyNotSystem
                ? `${whyNotSystem} The built-in model sorts instead.`
                : labels.detail
            }
            chosen={settings?.sorting === sorting}
            onPress={() => run((core) => core.settings.update({ sorting }))}
          />
        ))}
      </View>
    </Group>
  );
}
