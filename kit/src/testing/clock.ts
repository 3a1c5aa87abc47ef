import type {Clock} from '@guiche/core/dates/clock';

export interface TestClock extends Clock {
  set(instant: Date | string): void;
  advance(ms: number): void;
}

/** A clock that ticks like the real one, and that a test can move. */
export function testClock(start?: Date | string): TestClock {
  let offset = 0;
  const clock = Object.assign(() => new Date(Date.now() + offset), {
    set(instant: Date | string) {
      offset = new Date(instant).getTime() - Date.now();
    },
    advance(ms: number) {
      offset += ms;
    },
  });
  if (start) clock.set(start);
  return clock;
}
