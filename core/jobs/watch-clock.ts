import { dateOf } from '../model/time';
import type { Clock } from '../time/clock';
import { MINUTE_MS } from '../time/durations';
import type { Job, WakeReason } from './job';

/**
 * Reports a new day and a new time zone. No platform announces both, and a long timer sleeps with
 * the device, so this looks at the clock as each minute turns and whenever anything else wakes it.
 */
export function watchClock(clock: Clock, wake: (reason: WakeReason) => void): Job {
  function look(): { day: string; offset: number } {
    const now = clock.now();
    const local = clock.toLocal(now);
    const offset = Date.parse(`${local}Z`) / MINUTE_MS - Math.floor(now.getTime() / MINUTE_MS);
    return { day: dateOf(local), offset };
  }

  let seen = look();
  return async (run) => {
    const before = seen;
    seen = look();
    if (seen.day !== before.day) wake('midnight');
    if (seen.offset !== before.offset) wake('zone');
    run.again(MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
  };
}
