import type { SampleName } from '../../sample-accounts';
import type { LightingName } from '../../scenes/lighting';
import type { SceneName } from '../../scenes/scenes';

/** Days from today, and the hour of that day, in this machine's time zone. */
export type RelativeTime = [dayOffset: number, hour: number];

export type SampleShot = [scene: SceneName, lighting: LightingName, kind?: 'video'];

export interface SampleSubEvent {
  name: string;
  start: RelativeTime;
  end: RelativeTime;
  shots: SampleShot[];
  hashtags: string;
  messages: [sender: SampleName, text: string][];
}

export interface SampleEvent {
  title: string;
  host: SampleName;
  /** The first guest is a co-host. */
  guests: [SampleName, ...SampleName[]];
  start: RelativeTime;
  end: RelativeTime;
  cover: SampleShot;
  subEvents: SampleSubEvent[];
}

const ENDED_EVENT: SampleEvent = {
  title: 'Dolomites weekend',
  host: 'Jonas',
  guests: ['Aiko', 'Maya', 'Theo', 'Priya'],
  start: [-5, 9],
  end: [-3, 18],
  cover: ['lake', 'day'],
  subEvents: [
    {
      name: 'Day at the lake',
      start: [-5, 10],
      end: [-5, 23],
      shots: [
        ['cabin', 'day'],
        ['lake', 'day'],
        ['feast', 'day'],
        ['lake', 'golden'],
        ['cabin', 'golden'],
        ['lake', 'sunset'],
        ['campfire', 'dusk'],
      ],
      hashtags: '#lake #dolomites',
      messages: [
        ['Jonas', 'The cabin key is under the red boot. Canoes are ours all day.'],
        ['Priya', 'For the record, the water is not “refreshing”. It is ice.'],
      ],
    },
    {
      name: 'Summit hike',
      start: [-4, 6],
      end: [-4, 23],
      shots: [
        ['cabin', 'dawn'],
        ['summit', 'dawn'],
        ['feast', 'day'],
        ['summit', 'day'],
        ['summit', 'golden'],
        ['summit', 'sunset'],
        ['toast', 'night'],
        ['campfire', 'night'],
      ],
      hashtags: '#summit #hiking',
      messages: [
        ['Aiko', 'Jonas said twenty more minutes an hour ago'],
        ['Theo', 'Worth every step. Look at the album!'],
      ],
    },
    {
      name: 'Balloons at sunrise',
      start: [-3, 6],
      end: [-3, 11],
      shots: [
        ['lake', 'dawn'],
        ['balloons', 'sunset'],
        ['balloons', 'dawn', 'video'],
        ['balloons', 'golden'],
        ['cabin', 'day'],
        ['balloons', 'day'],
      ],
      hashtags: '#balloons #sunrise',
      messages: [['Maya', 'Best send-off ever. See you all at the wedding!']],
    },
  ],
};

const LIVE_EVENT: SampleEvent = {
  title: 'Maya & Theo’s wedding',
  host: 'Maya',
  guests: ['Theo', 'Priya', 'Jonas', 'Aiko'],
  start: [-2, 10],
  end: [2, 18],
  cover: ['village', 'sunset'],
  subEvents: [
    {
      name: 'Boat trip',
      start: [-2, 11],
      end: [-2, 22],
      shots: [
        ['village', 'day'],
        ['regatta', 'day'],
        ['beach', 'day'],
        ['feast', 'day'],
        ['regatta', 'dawn'],
        ['beach', 'golden'],
        ['village', 'dusk'],
      ],
      hashtags: '#coast #boattrip',
      messages: [
        ['Theo', 'Welcome, everyone! The boat leaves the harbour at two.'],
        ['Aiko', 'This village cannot be real'],
      ],
    },
    {
      name: 'Ceremony',
      start: [-1, 15],
      end: [-1, 17],
      shots: [
        ['bouquet', 'day'],
        ['ceremony', 'day'],
        ['toast', 'dawn'],
        ['ceremony', 'dawn'],
        ['bouquet', 'day'],
        ['ceremony', 'golden'],
      ],
      hashtags: '#ceremony #ido',
      messages: [['Priya', 'Who has tissues? Asking for the whole second row.']],
    },
    {
      name: 'Dinner',
      start: [-1, 18],
      end: [-1, 21],
      shots: [
        ['toast', 'sunset'],
        ['regatta', 'golden'],
        ['feast', 'day'],
        ['cake', 'dawn'],
        ['beach', 'sunset'],
        ['village', 'golden'],
        ['ceremony', 'sunset'],
      ],
      hashtags: '#dinner #goldenhour',
      messages: [
        ['Jonas', 'Speeches in ten minutes. Mine is short, I promise.'],
        ['Aiko', 'It was not short'],
      ],
    },
    {
      name: 'Party',
      start: [-1, 21],
      end: [0, 0],
      shots: [
        ['danceFloor', 'night'],
        ['toast', 'night'],
        ['feast', 'day'],
        ['fireworks', 'night', 'video'],
        ['cake', 'night'],
        ['bouquet', 'day'],
        ['firstDance', 'dusk'],
      ],
      hashtags: '#party #firstdance',
      messages: [
        ['Theo', 'Everyone down to the beach, we have a surprise'],
        [
          'Maya',
          'I have not touched my phone all day and the album is already full. Thank you, all of you!',
        ],
      ],
    },
  ],
};

const UPCOMING_EVENT: SampleEvent = {
  title: 'Priya turns 30',
  host: 'Priya',
  guests: ['Aiko', 'Maya', 'Theo'],
  start: [12, 19],
  end: [13, 2],
  cover: ['rooftop', 'golden'],
  subEvents: [],
};

/** In the order in which they start. */
export const SAMPLE_EVENTS = [ENDED_EVENT, LIVE_EVENT, UPCOMING_EVENT];
