import {
  counted,
  findingsOf,
  type AutomaticBackup,
  type Finding,
  type Progress,
  type RecoveryReport,
} from '@notesort/core';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileSearch from 'lucide-react-native/icons/file-search';
import History from 'lucide-react-native/icons/history';
import Images from 'lucide-react-native/icons/images';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { whenMade } from '../../components/backup/when-made';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Group } from '../../ui/group';
import type { Glyph } from '../../ui/icon';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { MessageScreen } from '../shell/message-screen';
import { today } from './recovery';
import { useRecovery } from './use-recovery';

const GLYPHS: Readonly<Record<Finding['about'], Glyph>> = {
  notes: NotebookText,
  photos: Images,
  sync: CloudOff,
  settings: Settings,
};

/** In place of the app while its database is damaged. It needs neither the core nor the router. */
export function RecoveryScreen({ reopen }: { reopen: () => void }): ReactNode {
  const { backup, progress, report, problem, recover, saveFiles } = useRecovery();
  if (report) return <Recovered report={report} reopen={reopen} />;
  return (
    <MessageScreen
      glyph={DatabaseBackup}
      title="Your notes need recovering"
      message="The file that holds them is damaged. Notesort can make a new one, and keeps the old one as it is."
    >
      <Group title="Recover from">
        <Row
          glyph={FileSearch}
          label="What can still be read"
          detail="Often that is every note, the newest too"
        />
        {backup !== undefined && <BackupRow backup={backup} />}
      </Group>
      {progress ? (
        <Working {...progress} />
      ) : (
        <View style={styles.stack}>
          <FieldError message={problem} />
          <Button kind="primary" label="Recover my notes" onPress={recover} />
          <Button label="Save the damaged files" onPress={saveFiles} />
          <Button kind="plain" label="Try opening again" onPress={reopen} />
        </View>
      )}
    </MessageScreen>
  );
}

function BackupRow({ backup }: { backup: AutomaticBackup | null }): ReactNode {
  const words = backup
    ? {
        label: 'The latest automatic backup',
        detail: `${whenMade(backup.madeAt, today())} · ${counted(backup.notes, 'note')}`,
      }
    : { label: 'No automatic backup', detail: 'You can import an export afterwards' };
  return <Row glyph={History} {...words} />;
}

function Working({ step, percent }: Progress): ReactNode {
  const label = step === 'checking' ? 'Reading the damaged file' : 'Filling in from the backup';
  return (
    <View style={styles.stack}>
      <Text role="status" variant="strong">
        {label}
      </Text>
      <ProgressBar label={label} percent={percent} />
      <Text variant="secondary" color="pencil">
        If the app closes now, nothing is lost and you can start again.
      </Text>
    </View>
  );
}

function Recovered({ report, reopen }: { report: RecoveryReport; reopen: () => void }): ReactNode {
  return (
    <MessageScreen
      glyph={CircleCheck}
      title={report.complete ? 'Your notes are back' : 'Recovery has finished'}
      message="You can go on writing."
    >
      <Group>
        {findingsOf(report, (time) => whenMade(time, today())).map(({ about, title, detail }) => (
          <Row key={about} glyph={GLYPHS[about]} label={title} detail={detail} />
        ))}
        <Row
          glyph={Archive}
          label="The damaged files are kept"
          detail="Save or delete them in Settings, under Automatic backups."
        />
      </Group>
      <Button kind="primary" label="Open my notes" onPress={reopen} />
    </MessageScreen>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.sm } });
