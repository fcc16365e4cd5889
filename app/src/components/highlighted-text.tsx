import { highlight } from '@notesort/core';
import type { ComponentProps, ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Text } from '../ui/text';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  /** The search whose words are marked. */
  query?: string;
}

export function HighlightedText({ text, query, ...props }: Props): ReactNode {
  const marks = query ? highlight(text, query) : [];
  return (
    <Text {...props}>
      {marks.flatMap(({ start, end }, index) => [
        text.slice(marks[index - 1]?.end ?? 0, start),
        <Span key={start} testID="match" style={styles.mark}>
          {text.slice(start, end)}
        </Span>,
      ])}
      {text.slice(marks[marks.length - 1]?.end ?? 0)}
    </Text>
  );
}

const styles = StyleSheet.create((theme) => ({
  mark: {
    color: theme.colors.ink,
    backgroundColor: theme.colors.marker,
    textDecorationLine: 'underline',
  },
}));
