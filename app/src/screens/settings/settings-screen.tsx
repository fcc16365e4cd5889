import type { ReactNode } from 'react';

import { ScrollColumn, TabScreen } from '../../ui/screen';
import { AboutSection } from './about-section';
import { AppearanceSection } from './appearance-section';
import { BackupSection } from './backup-section';
import { LinksSection } from './links-section';
import { ManualSortNotice } from './manual-sort-notice';
import { RemindersSection } from './reminders-section';
import { SortingSection } from './sorting-section';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <ScrollColumn>
        <AppearanceSection />
        <SortingSection />
        <ManualSortNotice />
        <RemindersSection />
        <LinksSection />
        <BackupSection />
        <AboutSection />
      </ScrollColumn>
    </TabScreen>
  );
}
