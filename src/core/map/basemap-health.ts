export interface BasemapHealth {
  /** The style or a tile could not be loaded. */
  failed: () => void;
  /** The style or a tile was loaded. */
  arrived: () => void;
  /** The map has nothing more to load. */
  idle: () => void;
  /** Says whether there is anything to try again, and forgets the errors so far. */
  beginRetry: () => boolean;
}

/** One error is a failure. Recovery takes a whole round of loading with none, so nothing flickers. */
export function createBasemapHealth(onChange: (failing: boolean) => void): BasemapHealth {
  let failing = false;
  let round: 'empty' | 'clean' | 'spoiled' = 'empty';
  const setFailing = (next: boolean): void => {
    if (next === failing) return;
    failing = next;
    onChange(next);
  };
  return {
    failed() {
      round = 'spoiled';
      setFailing(true);
    },
    arrived() {
      if (round === 'empty') round = 'clean';
    },
    idle() {
      if (round === 'clean') setFailing(false);
      round = 'empty';
    },
    beginRetry() {
      round = 'empty';
      return failing;
    },
  };
}
