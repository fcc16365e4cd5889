import { TOO_MANY_PHOTOS } from '@notesort/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ImageOrigin } from '../../adapters/photos/image-picker';
import { picker } from '../../adapters/photos/picker';
import { problemMessage } from '../../data/problem-message';
import { useCommands } from '../../data/use-commands';
import { Button } from '../../ui/button';
import { useOverlays } from '../../ui/overlays';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { PhotoIntake } from './use-photo-intake';

const ORIGINS = {
  library: { label: 'Choose from library', glyph: Images, access: 'Photo', of: 'your photos' },
  camera: { label: 'Take a photo', glyph: Camera, access: 'Camera', of: 'the camera' },
} as const;

/** Returns what "Add photo" does: it asks from where, if there is a choice, and picks. */
export function usePhotoChooser(intake: PhotoIntake, onPicked?: () => void): () => void {
  const { openSheet, closeSheet } = useOverlays();

  // The sheet stays until the picker has gone: iOS cannot present one over a sheet that is closing.
  async function pick(origin: ImageOrigin): Promise<void> {
    const picked = await picker.pick(origin, intake.room).catch((failure: unknown) => {
      intake.setProblem(problemMessage(failure));
      return [];
    });
    if (picked === 'denied') {
      return openSheet(
        `${ORIGINS[origin].access} access is off`,
        <SettingsPrompt origin={origin} />,
      );
    }
    closeSheet();
    intake.add(picked);
    if (picked.length > 0) onPicked?.();
  }

  return () => {
    if (intake.room <= 0) return intake.setProblem(`${TOO_MANY_PHOTOS} Remove one to add another.`);
    if (!picker.origins.includes('camera')) return void pick('library');
    openSheet(
      'Add photo',
      picker.origins.map((origin) => {
        const { label, glyph } = ORIGINS[origin];
        return <Row key={origin} label={label} glyph={glyph} onPress={() => void pick(origin)} />;
      }),
    );
  };
}

function SettingsPrompt({ origin }: { origin: ImageOrigin }): ReactNode {
  const { closeSheet } = useOverlays();
  const { run } = useCommands();
  return (
    <View style={styles.prompt}>
      <Text color="pencil" style={styles.reason}>
        To add a photo this way, allow Notesort to use {ORIGINS[origin].of} in Settings.
      </Text>
      <Button
        kind="primary"
        label="Open Settings"
        onPress={() => {
          closeSheet();
          run(() => Linking.openSettings());
        }}
      />
      <Button label="Not now" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  reason: { marginBottom: space.sm },
});
