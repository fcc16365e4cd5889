// The widget library calls these components as plain functions, so they can have no hooks.
'use no memo';

import {
  glanceAt,
  type Clock,
  type Glance,
  type WidgetSnapshot,
  type WidgetTask,
} from '@notesort/core';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type ClickActionProps,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { buildTheme, type ColorName, type Scheme } from '../ui/themes';
import { radius, size, space, typeScale } from '../ui/tokens';

type Colors = Record<ColorName, HexColor>;

const ROW_HEIGHT = size.touch;
const FOOTER_HEIGHT = size.touch + 2 * space.sm;
const WORDS = { fontFamily: typeScale.body.fontFamily, fontSize: 15 };
const ANNOTATION = { fontFamily: typeScale.annotation.fontFamily, fontSize: 12 };

function opens(path: string, accessibilityLabel: string): ClickActionProps {
  const clickActionData = { uri: `notesort://${path}` };
  return { clickAction: 'OPEN_URI', clickActionData, accessibilityLabel };
}

function TaskLine({ task, colors }: { task: WidgetTask; colors: Colors }): ReactElement {
  const { noteId, title, detail, overdue } = task;
  return (
    <FlexWidget
      {...opens(`note/${encodeURIComponent(noteId)}`, detail ? `${title}, ${detail}` : title)}
      style={{
        width: 'match_parent',
        height: ROW_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        borderBottomWidth: 1,
        borderColor: colors.rule,
      }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={title}
          maxLines={1}
          truncate="END"
          style={{ ...WORDS, color: colors.ink }}
        />
      </FlexWidget>
      <TextWidget
        text={detail}
        style={{
          ...ANNOTATION,
          marginLeft: space.sm,
          color: overdue ? colors.danger : colors.pencil,
        }}
      />
    </FlexWidget>
  );
}

function Footer({ more, colors }: { more: number; colors: Colors }): ReactElement {
  const summary = more > 0 ? `+${more} more` : 'Today';
  const centred = { height: size.touch, justifyContent: 'center' } as const;
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', marginVertical: space.sm }}>
      <FlexWidget {...opens('today', summary)} style={{ ...centred, flex: 1 }}>
        <TextWidget text={summary} style={{ ...ANNOTATION, color: colors.pencil }} />
      </FlexWidget>
      <FlexWidget
        {...opens('capture', 'Capture')}
        style={{
          ...centred,
          paddingHorizontal: space.lg,
          borderRadius: radius.slip,
          backgroundColor: colors.accent,
        }}
      >
        <TextWidget text="Capture" style={{ ...WORDS, color: colors.slip }} />
      </FlexWidget>
    </FlexWidget>
  );
}

function TodayWidget({ glance, scheme }: { glance: Glance | null; scheme: Scheme }): ReactElement {
  const colors = buildTheme(glance?.theme ?? 'coral', scheme).colors as Colors;
  const tasks = glance?.tasks ?? [];
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        paddingHorizontal: space.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.slip,
      }}
    >
      <FlexWidget style={{ width: 'match_parent' }}>
        {tasks.length > 0 ? (
          tasks.map((task) => <TaskLine key={task.noteId} task={task} colors={colors} />)
        ) : (
          <TextWidget
            text={glance ? 'Nothing due today.' : 'Open Notesort to see today’s tasks.'}
            style={{ ...WORDS, marginTop: space.md, color: colors.pencil }}
          />
        )}
      </FlexWidget>
      <Footer more={glance?.more ?? 0} colors={colors} />
    </FlexWidget>
  );
}

/** Android's home widget, with as many rows as its height holds. Null if the notes cannot be read. */
export function drawTodayWidget(
  snapshot: WidgetSnapshot | null,
  clock: Clock,
  height: number,
): WidgetRepresentation {
  const rows = Math.max(1, Math.floor((height - FOOTER_HEIGHT) / ROW_HEIGHT));
  const glance = snapshot && glanceAt(snapshot, clock, rows);
  return {
    light: <TodayWidget glance={glance} scheme="light" />,
    dark: <TodayWidget glance={glance} scheme="dark" />,
  };
}
