import type { Category } from '@notesort/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Feather from 'lucide-react-native/icons/feather';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Telescope from 'lucide-react-native/icons/telescope';

import type { Glyph } from '../ui/icon';
import type { Ink } from '../ui/themes';

export const CATEGORY_LOOKS: Record<Category, { name: string; glyph: Glyph; color: Ink }> = {
  task: { name: 'Task', glyph: CircleCheck, color: 'vermilion' },
  idea: { name: 'Idea', glyph: Lightbulb, color: 'amber' },
  knowledge: { name: 'Knowledge', glyph: BookOpen, color: 'teal' },
  reference: { name: 'Reference', glyph: Bookmark, color: 'blue' },
  journal: { name: 'Journal', glyph: Feather, color: 'rose' },
  waiting: { name: 'Waiting', glyph: Hourglass, color: 'violet' },
  someday: { name: 'Someday', glyph: Telescope, color: 'green' },
  unclassified: { name: 'Unclassified', glyph: CircleDashed, color: 'pencil' },
};
