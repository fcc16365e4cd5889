export { glanceAt, type Glance } from './glance';
export type { WidgetSnapshot, WidgetTask } from './snapshot';
export type { WidgetHost } from './widgets';
