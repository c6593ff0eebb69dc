import { range, sortBy } from 'es-toolkit';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { FAULT_INJECTORS, type FaultName } from './fault-injectors';
import type { ActionName } from './simulated-guest';

export interface FaultRunOptions {
  seed: number;
  phoneCount: number;
  /** The number of eligible photos, over all phones. */
  itemCount: number;
  /** How many of those are large enough for a resumable upload. */
  largeItemCount: number;
  /** How often each kind of fault occurs. */
  cycleCount: number;
  /** Jobs that are unfinished this long after the last upload count as stuck. */
  recoveryTimeoutMs: number;
}

export interface Round {
  fault: FaultName;
  /** Which of the two APIs or workers a kill hits. */
  processIndex: 0 | 1;
  /** The fault starts after this many uploads of the round have ended. */
  triggerCount: number;
  actionsByPhone: ActionName[][];
}

/** Each of these is planned once for every ITEMS_PER_OTHER_ACTION eligible photos. */
const OTHER_ACTIONS: ActionName[] = [
  'takePhotoOutsideWindow',
  'takeScreenshot',
  'takePrivatePhotoWhilePaused',
  'deleteSentPhoto',
  'restartApp',
];
const ITEMS_PER_OTHER_ACTION = 12;

/** The seed fixes all actions and faults. Their exact interleaving is up to the scheduler. */
export function planRounds(options: FaultRunOptions): Round[] {
  const { phoneCount, itemCount, largeItemCount, cycleCount } = options;
  const generator = mersenne(options.seed);
  const drawFraction = () => uniformFloat64(generator);
  function shuffleValues<T>(values: T[]): T[] {
    const entries = values.map((value) => ({ value, rank: drawFraction() }));
    return sortBy(entries, ['rank']).map(({ value }) => value);
  }

  const faultNames = Object.keys(FAULT_INJECTORS) as FaultName[];
  const faults = range(cycleCount).flatMap(() => shuffleValues(faultNames));
  const actions = shuffleValues<ActionName>([
    ...range(itemCount).map((index) => (index < largeItemCount ? 'takeLargePhoto' : 'takePhoto')),
    ...range(Math.ceil(itemCount / ITEMS_PER_OTHER_ACTION)).flatMap(() => OTHER_ACTIONS),
  ]);
  const maxTriggerCount = itemCount / faults.length / 3;
  return faults.map((fault, roundIndex) => {
    const roundActions = actions.filter((_action, index) => index % faults.length === roundIndex);
    return {
      fault,
      processIndex: drawFraction() < 0.5 ? 0 : 1,
      triggerCount: Math.ceil(drawFraction() * maxTriggerCount),
      actionsByPhone: range(phoneCount).map((phoneIndex) =>
        roundActions.filter((_action, index) => index % phoneCount === phoneIndex),
      ),
    };
  });
}
