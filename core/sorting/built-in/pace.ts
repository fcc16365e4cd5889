/** Counts work, in multiply-adds or their like, and gives way to the interface between slices. */
export type Pace = (work: number) => Promise<void> | undefined;

/** About 4 ms on Hermes, which leaves a slow phone room within a 16 ms frame. */
const SLICE = 330_000;

export function createPace(pause: () => Promise<void>): Pace {
  let done = 0;
  return (work) => {
    done += work;
    if (done < SLICE) return undefined;
    done = 0;
    return pause();
  };
}
