import {
  addMonths,
  FREQUENCIES,
  MAX_INTERVAL,
  withRepeat,
  type Due,
  type LocalDate,
  type RepeatPattern,
} from '@notesort/core';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { firstWeekday } from '../../../adapters/clock/first-weekday';
import { intervalWords, repeatWords } from '../../../components/tasks/repeat-words';
import { Button, IconButton } from '../../../ui/button';
import { formatShortDay, WEEKDAYS, weekFrom } from '../../../ui/calendar-format';
import type { Glyph } from '../../../ui/icon';
import { LiveText } from '../../../ui/live-text';
import { MomentField } from '../../../ui/moment-field';
import { useOverlays } from '../../../ui/overlays';
import { ChoiceRow, Row } from '../../../ui/row';
import { Text } from '../../../ui/text';
import { radius, size, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';

interface Props {
  /** As it was when the sheet opened. Each change starts from it, so trying choices moves nothing. */
  due: Due;
  onChange: (due: Due) => void;
}

export function RepeatEditor({ due, onChange }: Props): ReactNode {
  const { closeSheet } = useOverlays();
  const [{ repeat, dueDate }, setEdited] = useState(due);
  function change(pattern: RepeatPattern | null): void {
    const edited = withRepeat(due, pattern);
    setEdited(edited);
    onChange(edited);
  }
  return (
    <>
      <View role="radiogroup" aria-label="Repeat">
        <ChoiceRow label="Never" chosen={!repeat} onPress={() => change(null)} />
        {FREQUENCIES.map((freq) => {
          const plain = { freq, interval: 1, weekdays: [] };
          const chosen = repeat?.freq === freq;
          return (
            <ChoiceRow
              key={freq}
              label={repeatWords(plain)}
              chosen={chosen}
              onPress={() => change(chosen ? repeat : { ...plain, until: repeat?.until })}
            />
          );
        })}
      </View>
      {repeat && <IntervalRow pattern={repeat} onChange={change} />}
      {repeat?.freq === 'weekly' && <WeekdayChoice pattern={repeat} onChange={change} />}
      {repeat && <EndRow pattern={repeat} first={dueDate} onChange={change} />}
      <View style={styles.end}>
        <LiveText variant="secondary" color="pencil" style={styles.summary}>
          {`${repeat ? `${repeatWords(repeat)}, from` : 'Once, on'} ${formatShortDay(dueDate)}`}
        </LiveText>
        <Button kind="primary" label="OK" onPress={closeSheet} />
      </View>
    </>
  );
}

interface PartProps {
  pattern: RepeatPattern;
  onChange: (pattern: RepeatPattern) => void;
}

function IntervalRow({ pattern, onChange }: PartProps): ReactNode {
  function step(label: string, glyph: Glyph, interval: number): ReactNode {
    const disabled = interval < 1 || interval > MAX_INTERVAL;
    return (
      <IconButton
        label={label}
        glyph={glyph}
        color={disabled ? 'rule' : 'ink'}
        disabled={disabled}
        onPress={() => onChange({ ...pattern, interval })}
      />
    );
  }
  return (
    <Row label={`Every ${intervalWords(pattern)}`}>
      {step('More often', Minus, pattern.interval - 1)}
      {step('Less often', Plus, pattern.interval + 1)}
    </Row>
  );
}

function EndRow({ pattern, first, onChange }: PartProps & { first: LocalDate }): ReactNode {
  const endOn = (until?: LocalDate): void =>
    onChange({ ...pattern, until: until && until < first ? first : until });
  if (!pattern.until) {
    return (
      <Row label="No end">
        <Button kind="plain" label="Add an end" onPress={() => endOn(addMonths(first, 1))} />
      </Row>
    );
  }
  return (
    <Row label="Until">
      <MomentField label="Until" mode="date" value={pattern.until} onChange={endOn} />
      <IconButton label="Remove end" glyph={X} color="ink" onPress={() => endOn()} />
    </Row>
  );
}

function WeekdayChoice({ pattern, onChange }: PartProps): ReactNode {
  const { weekdays } = pattern;
  function toggle(weekday: number): void {
    const others = weekdays.filter((chosen) => chosen !== weekday);
    if (!weekdays.includes(weekday)) onChange({ ...pattern, weekdays: [...others, weekday] });
    else if (others.length > 0) onChange({ ...pattern, weekdays: others });
  }
  return (
    <View role="group" aria-label="Days of the week" style={styles.week}>
      {weekFrom(firstWeekday()).map((weekday) => {
        const chosen = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={chosen}
            aria-label={WEEKDAYS[weekday]}
            onPress={() => toggle(weekday)}
            style={styles.weekday(chosen)}
          >
            <Text variant="annotation" color={chosen ? 'slip' : 'ink'} maxFontSizeMultiplier={1.4}>
              {WEEKDAYS[weekday]?.slice(0, 3)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  week: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  weekday: (chosen: boolean) => ({
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: chosen ? theme.colors.accent : theme.colors.rule,
    backgroundColor: chosen ? theme.colors.accent : 'transparent',
    _web: { '_focus-visible': { outlineOffset: 1 } },
  }),
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderTopWidth: 1,
    borderTopColor: theme.colors.rule,
  },
  summary: { flex: 1 },
}));
