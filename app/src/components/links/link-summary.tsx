import type { Note } from '@notesort/core';
import Link from 'lucide-react-native/icons/link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '../../ui/icon';
import { radius, space } from '../../ui/tokens';
import { HighlightedText } from '../highlighted-text';
import { StoredImage } from '../stored-image';
import { hostOf, pathOf } from './address-label';

/** The shape that sites draw their pictures for. */
export const PICTURE_RATIO = 1.91;

interface Props {
  note: Note;
  query?: string;
  /** `tile` has the picture on top, for a narrow column. `inset` goes under a note's own words. */
  shape: 'row' | 'tile' | 'inset';
}

/** A link's headline over its host, with its picture. Until there is a headline, the host is it. */
export function LinkSummary({ note, query, shape }: Props): ReactNode {
  const { linkTitle, linkThumbPath, done } = note;
  const [host, path] = [hostOf(note.url ?? ''), pathOf(note.url ?? '')];
  // A search may have matched the rest of the address.
  const source = linkTitle === null ? path : host + (query ? path : '');
  return (
    <View style={shape === 'tile' ? styles.tile : styles.row}>
      <View style={shape === 'tile' ? styles.tileWords : styles.rowWords}>
        <HighlightedText
          text={linkTitle ?? host}
          query={query}
          variant={shape === 'row' ? 'strong' : 'label'}
          color={done ? 'pencil' : 'ink'}
          numberOfLines={shape === 'tile' ? 4 : 2}
        />
        {source !== '' && (
          <View style={styles.source}>
            <Icon glyph={Link} size={13} />
            <HighlightedText
              text={source}
              query={query}
              variant="annotation"
              color="pencil"
              numberOfLines={1}
              style={styles.address}
            />
          </View>
        )}
      </View>
      {linkThumbPath !== null && <StoredImage path={linkThumbPath} style={styles.picture(shape)} />}
    </View>
  );
}

const PICTURE_SIZES = {
  row: { width: 88, height: 66 },
  inset: { width: 56, height: 42 },
  tile: { aspectRatio: PICTURE_RATIO },
} as const;

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  rowWords: { flex: 1, gap: space.xs },
  tile: { flexDirection: 'column-reverse', gap: space.sm },
  tileWords: { gap: space.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  address: { flexShrink: 1 },
  picture: (shape: Props['shape']) => ({
    ...PICTURE_SIZES[shape],
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: theme.colors.rule,
  }),
}));
