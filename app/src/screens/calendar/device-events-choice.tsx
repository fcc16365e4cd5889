import type { Overlay } from '@notesort/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Box } from '../../components/tasks/tick-box';
import { useCommands } from '../../data/use-commands';
import { useLive } from '../../data/use-live';
import { useSettings } from '../../data/use-settings';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { useOverlays } from '../../ui/overlays';
import { Row, SwitchRow } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

/** The switch for the device's events and, while they show, the choice of calendars. */
export function DeviceEventsRows({ sources }: { sources: Overlay['sources'] }): ReactNode {
  const { run } = useCommands();
  const { openSheet } = useOverlays();
  const on = useSettings()?.calendarOverlay ?? false;
  return (
    <>
      <SwitchRow
        label="Show device events"
        value={on}
        onChange={(shown) => run((core) => core.calendar.showDeviceEvents(shown))}
      />
      {sources.length > 0 && (
        <Row label="Calendars" onPress={() => openSheet('Calendars', <SourceChoice />)}>
          <Text variant="secondary" color="pencil">
            {sources.filter(({ shown }) => shown).length} of {sources.length}
          </Text>
          <Icon glyph={ChevronsUpDown} size={16} />
        </Row>
      )}
    </>
  );
}

function SourceChoice(): ReactNode {
  const { run } = useCommands();
  const overlay = useLive(['device-calendars'], (core) => core.calendar.overlay([]));
  return overlay?.sources.map(({ id, title, account, shown }) => (
    <Row
      key={id}
      role="checkbox"
      aria-checked={shown}
      label={title}
      detail={account || undefined}
      onPress={() => run((core) => core.calendar.showSource(id, !shown))}
    >
      <Box checked={shown} />
    </Row>
  ));
}

/** Why the switch is on and no events show. */
export function DeviceEventsNotice({ state }: { state: Overlay['state'] | undefined }): ReactNode {
  const { run } = useCommands();
  if (state === 'unsupported') {
    return (
      <Notice
        glyph={CalendarOff}
        title="No calendar access in a browser"
        message="Browsers do not share your calendars. The phone app can show their events here."
      />
    );
  }
  if (state !== 'denied') return null;
  return (
    <Notice
      glyph={CalendarOff}
      title="Calendar access is off"
      message="Allow it in the system’s settings to see your events here. Notesort only reads them."
    >
      <Button
        label="Open Settings"
        onPress={() => run(() => Linking.openSettings())}
        style={styles.remedy}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ remedy: { marginTop: space.sm } });
