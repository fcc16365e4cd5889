import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { clock } from '../adapters/clock/clock';
import { drawTodayWidget } from '../widgets/today-widget';
import { startCore } from './start-core';

// The launcher asks when the widget is added or resized, and every half hour, with no screen open.
registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED') return;
  const snapshot = await startCore()
    .then(({ widgets }) => widgets.snapshot())
    .catch(() => null);
  renderWidget(drawTodayWidget(snapshot, clock, widgetInfo.height));
});
