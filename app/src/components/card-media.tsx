import type { Note } from '@notesort/core';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Chip } from '../ui/chip';
import { HighlightedText } from './highlighted-text';

function hostOf(url: string): string {
  return url.replace(/^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*).*$/is, '$1');
}

/** A link's headline and host. */
export function CardMedia({ note, query }: { note: Note; query?: string }): ReactNode {
  if (note.url === null) return null;
  return (
    <View style={styles.link}>
      {note.linkTitle && (
        <HighlightedText variant="strong" numberOfLines={2} text={note.linkTitle} query={query} />
      )}
      <Chip look="bare" glyph={Link} label={hostOf(note.url)} />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignItems: 'flex-start' } });
