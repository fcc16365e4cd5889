import { THEMES } from '@notesort/core';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { LayoutChoice } from '../../components/layout-choice';
import { useChooseAppearance } from '../../components/use-choose-appearance';
import { useAccess } from '../../data/use-access';
import { Group } from '../../ui/group';
import { Row } from '../../ui/row';
import { Swatch } from '../../ui/swatch';
import { size } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const NAMES = { coral: 'Coral', green: 'Green', blue: 'Blue', purple: 'Purple' } as const;

export function AppearanceSection(): ReactNode {
  const theme = useAccess()?.theme;
  return (
    <Group title="Appearance">
      <Row label="Theme" detail={theme && NAMES[theme]}>
        <ThemeChoice />
      </Row>
      <Row label="Default layout">
        <LayoutChoice />
      </Row>
    </Group>
  );
}

function ThemeChoice(): ReactNode {
  const access = useAccess();
  const choose = useChooseAppearance();
  if (!access) return null;
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.themes}>
      {THEMES.map((theme) => {
        const [chosen, locked] = [theme === access.theme, access.locked.includes(theme)];
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={chosen}
            aria-label={locked ? `${NAMES[theme]}, locked` : NAMES[theme]}
            onPress={() => choose({ theme })}
            style={styles.target}
          >
            <View style={[styles.ring, chosen && styles.chosen]}>
              <Swatch accent={theme} glyph={chosen ? Check : locked ? Lock : undefined} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  themes: { flexDirection: 'row' },
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: size.touch / 2,
  },
  ring: { padding: 2, borderRadius: size.touch / 2, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: theme.colors.accent },
}));
