import { completeHashtag, unfinishedHashtag } from '@notesort/core';
import type { ReactNode, RefObject } from 'react';
import type { TextInput } from 'react-native';

import { TagSuggestions } from './tag-suggestions';

interface Props {
  text: string;
  onChange: (text: string) => void;
  /** Gets the focus back, so that typing goes on. */
  input: RefObject<TextInput | null>;
}

/** Completes the `#hashtag` that a text ends in. */
export function HashtagSuggestions({ text, onChange, input }: Props): ReactNode {
  const begun = unfinishedHashtag(text);
  if (begun === null) return null;
  return (
    <TagSuggestions
      typed={begun}
      offers={({ name }) => name !== begun && completeHashtag(text, name) !== null}
      onPick={(name) => {
        onChange(completeHashtag(text, name) ?? text);
        input.current?.focus();
      }}
    />
  );
}
