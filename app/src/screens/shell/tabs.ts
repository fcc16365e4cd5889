import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';

import type { Glyph } from '../../ui/icon';

export interface Tab {
  /** The address of its file in `app/(tabs)`. */
  path: string;
  label: string;
  glyph: Glyph;
}

/** The tab bar and the sidebar, in order. */
export const TABS: readonly Tab[] = [
  { path: '/', label: 'Inbox', glyph: Inbox },
  { path: '/today', label: 'Today', glyph: Sun },
  { path: '/calendar', label: 'Calendar', glyph: CalendarDays },
  { path: '/search', label: 'Search', glyph: Search },
  { path: '/settings', label: 'Settings', glyph: Settings },
];
