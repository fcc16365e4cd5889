import type { WidgetHost } from '@notesort/core';

import { extensions } from '../adapters/extensions/extensions';
import { formatTime } from '../ui/date-format';

const link = extensions;

/** On iOS the widgets are drawn in Swift, from a file. A browser has none. */
export const widgetHost: WidgetHost | null = link && {
  formatTime,
  publish: (snapshot) => link.publish(JSON.stringify(snapshot)),
};
