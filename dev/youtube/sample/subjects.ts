import type { Video } from '../catalogue';
import type { Subject } from './stories';

interface SubjectTraits extends Pick<Video, 'categoryId' | 'topics' | 'tags'> {
  /** Channels that film in one region, with `#` for its best-known town. */
  localChannels: string[];
  /** Channels that film in cities all over the world. */
  roamingChannels: string[];
  blurb: string;
  chapters: string[];
}

export const TRAITS: Record<Subject, SubjectTraits> = {
  travel: {
    categoryId: '19',
    topics: ['Tourism', 'Lifestyle_(sociology)'],
    tags: ['travel', 'guide', 'walk', 'things to do'],
    localChannels: ['# on Foot', 'Hidden #', 'Postcards From #'],
    roamingChannels: ['Slow Lane Walks', 'Carry-On Only', 'The Window Seat'],
    blurb: 'Our favourite corners of #, in the order that we would see them again.',
    chapters: ['Setting off', 'The old quarter', 'The viewpoint', 'What we would skip'],
  },
  food: {
    categoryId: '26',
    topics: ['Food', 'Lifestyle_(sociology)'],
    tags: ['food', 'restaurant', 'where to eat'],
    localChannels: ['# Eats', 'A Table in #', 'Hungry in #'],
    roamingChannels: ['Fork & Compass', 'Second Helpings', 'Crumb Trail'],
    blurb: 'We asked around # and ate wherever people pointed. Nothing here was sponsored.',
    chapters: ['First stop', 'The house special', 'Something sweet', 'The bill'],
  },
  nature: {
    categoryId: '15',
    topics: ['Hobby'],
    tags: ['nature', 'hiking', 'wildlife', 'outdoors'],
    localChannels: ['Wild #', '# Outdoors', '# Trail Club'],
    roamingChannels: ['Quiet Earth', 'Moss & Mile', 'Field Notes Films'],
    blurb: 'A few hours outdoors at #, with the sound as it was. Please leave no trace.',
    chapters: ['Trailhead', 'Into the open', 'The best view', 'The way back'],
  },
  live: {
    categoryId: '19',
    topics: ['Tourism'],
    tags: ['live', 'webcam', 'cam', 'weather'],
    localChannels: ['# Live Cams', '# Weather Watch', 'Window on #'],
    roamingChannels: [],
    blurb: 'A live view of #, day and night. The stream restarts now and then.',
    chapters: [],
  },
  events: {
    categoryId: '24',
    topics: ['Entertainment'],
    tags: ['festival', 'celebration', 'event'],
    localChannels: ["What's On #", '# Weekender', '# Community TV'],
    roamingChannels: ['Festival Season', 'Front Row Anywhere', 'Confetti Atlas'],
    blurb: 'The biggest day of the year in #, filmed from the middle of the crowd.',
    chapters: ['The streets fill', 'Opening', 'The main event', 'Finale'],
  },
  music: {
    categoryId: '10',
    topics: ['Music', 'Independent_music'],
    tags: ['music', 'concert', 'session'],
    localChannels: ['# Sessions', 'Sounds of #', 'Radio Free #'],
    roamingChannels: ['One Take Sessions', 'Open Case', 'Late Set'],
    blurb: 'Recorded in # in a single take. Best with headphones.',
    chapters: ['Soundcheck', 'First song', 'The slow one', 'Encore'],
  },
  sports: {
    categoryId: '17',
    topics: ['Sport'],
    tags: ['sport', 'highlights', 'race', 'match'],
    localChannels: ['# Sport', 'Matchday #', '# Athletic Club'],
    roamingChannels: ['Away Days', 'Full Gas', 'Extra Time'],
    blurb: 'All the action from #, from the warm-up to the finish.',
    chapters: ['Warm-up', 'The start', 'Turning point', 'The finish'],
  },
  everyday: {
    categoryId: '22',
    topics: [],
    tags: ['vlog', 'daily life'],
    localChannels: ['Life in #', 'New to #', '# Diaries'],
    roamingChannels: [],
    blurb: 'An ordinary week in #, and answers to the questions that you sent.',
    chapters: ['Hello again', 'The good', 'The less good', 'Your questions'],
  },
};
