import { createRandom, hash } from '../random';
import type { Atlas } from './atlas';
import { ROAMING, type ChannelKey } from './channels';
import { cellOf, type SamplePlace } from './place';
import { sightStory, townStories, type Story, type Subject } from './stories';
import { TRAITS } from './subjects';

/** A town's videos go through these in turn, so that its first few already differ. */
const ROUND: Subject[] = [
  'travel',
  'food',
  'nature',
  'live',
  'events',
  'music',
  'sports',
  'travel',
  'travel',
  'food',
  'travel',
  'everyday',
  'travel',
  'nature',
  'food',
  'travel',
];

/** How many of a city's videos come from channels that roam. */
export const VISITORS = 8;

export interface Sketch {
  story: Story;
  /** Above 1 once the town's stories have come round again. */
  part: number;
  channel: ChannelKey;
}

function townStory(place: SamplePlace, number: number): [Subject, Story, number] {
  // A village has too few videos for a whole round, so each starts somewhere else in it.
  const step = number + (place.size < 7 ? hash(place.key) % ROUND.length : 0);
  const subject = ROUND[step % ROUND.length] ?? 'travel';
  const turnsIn = (subjects: Subject[]): number => subjects.filter((s) => s === subject).length;
  const turn =
    Math.floor(step / ROUND.length) * turnsIn(ROUND) + turnsIn(ROUND.slice(0, step % ROUND.length));
  const stories = townStories(place, subject);
  const story = stories[(hash(place.key + subject) + turn) % stories.length] ?? ['#', 'oldTown'];
  return [subject, story, 1 + Math.floor(turn / stories.length)];
}

/** What a place's numbered video is about, and who made it. */
export function sketchOf(place: SamplePlace, number: number, atlas: Atlas): Sketch {
  const [subject, story, part = 1] =
    place.kind === 'sight' ? sightStory(place.name, number) : townStory(place, number);
  const { localChannels, roamingChannels } = TRAITS[subject];
  const roams = number < VISITORS && roamingChannels.length > 0 && atlas.isCity(place);
  const names = roams ? roamingChannels : localChannels;
  const variant = createRandom(`${place.key} channel ${number}`).integer(0, names.length - 1);
  return { story, part, channel: { cell: roams ? ROAMING : cellOf(place), subject, variant } };
}
