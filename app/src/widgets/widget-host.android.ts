import type { WidgetHost } from '@notesort/core';
import { requestWidgetUpdate } from 'react-native-android-widget';

import { clock } from '../adapters/clock/clock';
import { formatTime } from '../ui/date-format';
import { drawTodayWidget } from './today-widget';

export const widgetHost: WidgetHost | null = {
  formatTime,
  publish: (snapshot) =>
    requestWidgetUpdate({
      widgetName: 'Today',
      renderWidget: ({ height }) => drawTodayWidget(snapshot, clock, height),
    }),
};
