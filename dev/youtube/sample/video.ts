import { millisecondsInDay } from 'date-fns/constants';

import type { Video } from '../catalogue';
import { fromDigits, toDigits } from '../digits';
import { idShowing, LIGHTS } from '../pictures/picture';
import { createRandom, type Random } from '../random';
import type { Atlas } from './atlas';
import { channelIdOf, channelTitleOf } from './channels';
import { describe } from './description';
import { localTitle } from './local-titles';
import { fameOf, positionOf, videoNumbers, type SamplePlace } from './place';
import { sketchOf } from './sketch';
import { TRAITS } from './subjects';

/** Upper limits, picked evenly, so that every "Uploaded" and length filter finds something. */
const AGES_IN_DAYS = [0.9, 6, 6, 28, 28, 120, 360, 360, 1000, 1000, 2000, 3000];
const LENGTHS_IN_MINUTES = [3.9, 3.9, 12, 19, 19, 19, 45, 45, 130];

export function rankOf(place: SamplePlace, number: number): number {
  return fameOf(place) / (number + 2);
}

export function daysBefore(now: number, days: number): string {
  return new Date(now - days * millisecondsInDay).toISOString().replace(/\.\d+/, '');
}

function isoDuration(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `PT${hours}H${minutes}M${seconds % 60}S`.replace('T0H', 'T');
}

/** The ways in which real videos fall short. A place's first few have none, so it always has pins. */
function flaws(random: Random, video: Video): Partial<Video> {
  const isPremiere = video.broadcast === 'none' && random.chance(0.015);
  return {
    geotag: random.chance(0.1) ? null : video.geotag,
    viewCount: random.chance(0.04) ? null : video.viewCount,
    hasThumbnails: !random.chance(0.015),
    embeddable: !random.chance(0.03),
    madeForKids: random.chance(0.03),
    isPrivate: random.chance(0.01),
    hiddenBy: random.chance(0.05) ? random.pick(['moderate', 'strict'] as const) : null,
    ...(isPremiere && { broadcast: 'upcoming', viewCount: 0 }),
  };
}

export function videoAt(place: SamplePlace, number: number, atlas: Atlas, now: number): Video {
  const random = createRandom(`${place.key} video ${number}`);
  const { story, part, channel } = sketchOf(place, number, atlas);
  const { subject } = channel;
  const { categoryId, topics, tags } = TRAITS[subject];
  const [storyTitle, scene, light = 'any'] = story;
  const picture = { scene, light: light === 'any' ? random.pick(LIGHTS) : light };
  const local = number === 9 || number === 12 ? localTitle(place.country, subject) : undefined;
  const sequel = subject === 'live' ? ` (Camera ${part})` : ` | Part ${part}`;
  const title = local?.title ?? storyTitle + (part > 1 ? sequel : '');
  const durationSec = Math.round(60 * random.pick(LENGTHS_IN_MINUTES) * random.between(0.4, 1));
  const ageInDays = random.pick(AGES_IN_DAYS) * random.between(0.15, 1);
  const reach = rankOf(place, number) * Math.sqrt(ageInDays + 2);
  const position = positionOf(place, number);

  const video: Video = {
    id: idShowing(picture, toDigits(number, 2) + place.key),
    position,
    geotag: position,
    placeLabel: random.chance(0.8) ? place.name : null,
    title: title.replace('#', place.name),
    description: describe(subject, place.name, durationSec),
    tags: [place.name, ...tags],
    channelId: channelIdOf(channel),
    channelTitle: channelTitleOf(channel, atlas),
    publishedAt: daysBefore(now, ageInDays),
    categoryId,
    topics,
    language: local?.language ?? 'en',
    viewCount: Math.round(reach * 10 ** random.between(2, 3.6)),
    duration: isoDuration(durationSec),
    broadcast: subject === 'live' ? 'live' : 'none',
    hasThumbnails: true,
    embeddable: true,
    madeForKids: false,
    isPrivate: false,
    hiddenBy: null,
  };
  return number < 4 ? video : { ...video, ...flaws(random, video) };
}

/** An id spells out its place and number, so a link opens with no earlier search. */
export function videoById(id: string, atlas: Atlas, now: number): Video | undefined {
  const place = atlas.place(id.slice(-6));
  const number = fromDigits(id.slice(-8, -6));
  if (!place || !videoNumbers(place).includes(number)) return undefined;
  const video = videoAt(place, number, atlas, now);
  return video.id === id ? video : undefined;
}
