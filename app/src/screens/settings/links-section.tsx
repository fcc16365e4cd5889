import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';

import { useCommands } from '../../data/use-commands';
import { useSettings } from '../../data/use-settings';
import { Group } from '../../ui/group';
import { SwitchRow } from '../../ui/row';

export function LinksSection(): ReactNode {
  const settings = useSettings();
  const { run } = useCommands();
  return (
    <Group
      title="Links"
      footer="A link saved on its own is visited for its headline and picture, without cookies. A link among other words is visited only when you ask."
    >
      <SwitchRow
        label="Link previews"
        glyph={Link}
        value={settings?.linkPreviews ?? true}
        onChange={(linkPreviews) => run((core) => core.settings.update({ linkPreviews }))}
      />
    </Group>
  );
}
