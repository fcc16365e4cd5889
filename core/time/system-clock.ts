import type { Clock } from './clock';
import { MINUTE_MS } from './durations';

/** For browsers and Node, where `Date` follows the device's zone. Hermes keeps its first one. */
export const systemClock: Clock = {
  now: () => new Date(),
  toLocal: (moment) =>
    new Date(moment.getTime() - moment.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16),
  toMoment: (time) => new Date(time),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
