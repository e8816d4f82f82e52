import type { Light, Scene } from '../pictures/picture';
import type { PlaceKind, SamplePlace } from './place';

export const SUBJECTS = [
  'travel',
  'food',
  'nature',
  'live',
  'events',
  'music',
  'sports',
  'everyday',
] as const;
export type Subject = (typeof SUBJECTS)[number];

/** A title with `#` for the place's name, the picture that goes with it, and where it can be. */
export type Story = [title: string, scene: Scene, light?: Light | 'any', where?: Where];

type Where = PlaceKind | 'city' | 'eastAsia';

const TOWN_STORIES: Record<Subject, Story[]> = {
  travel: [
    ['# Walking Tour in 4K: Old Town, Back Streets & Viewpoints', 'oldTown', 'day'],
    ["48 Hours in #: What's Worth It (and What to Skip)", 'palace'],
    ['# at Sunrise, Before Anyone Is Up', 'oldTown', 'dawn'],
    ['# From Above | Cinematic Drone Film', 'castle'],
    ['12 Things We Wish We Knew Before Visiting #', 'palace', 'day'],
    ['We Found the Best Sunset Spot in #', 'oldTown', 'dusk'],
    ['Why Does Nobody Talk About #?', 'castle', 'day'],
    ['# After Dark: A Night Walk With City Sounds', 'skyline', 'night', 'city'],
    ['Riding the Oldest Tram Line in #, End to End', 'tram', 'any', 'city'],
    ['How to Get Around # Without a Car', 'tram', 'day', 'city'],
    ['Crossing Every Bridge in # in One Day', 'bridge', 'any', 'city'],
    ['The Rooftops of # at Golden Hour', 'skyline', 'dusk', 'city'],
    ['The Perfect 5 Days in # (With Prices)', 'bridge', 'any', 'city'],
    ['Arriving in # by Boat', 'harbour', 'any', 'coast'],
    ['A Slow Morning on the # Waterfront', 'harbour', 'dawn', 'coast'],
    ['The Mountain Road to #', 'mountains', 'any', 'highland'],
    ['Quiet Temples and Gardens of #', 'pagoda', 'any', 'eastAsia'],
    ['Lantern-Lit Alleys of # | 4K HDR', 'lanterns', 'night', 'eastAsia'],
  ],
  food: [
    ['# Street Food Tour: 9 Stops in One Afternoon', 'market', 'day'],
    ['Where Locals Really Eat in #', 'grill'],
    ["#'s Best Bakeries, Ranked", 'cafe'],
    ['Coffee & Pastries: A # Breakfast Crawl', 'cafe'],
    ['Inside the # Market at 6 AM', 'market', 'dawn'],
    ['The Tiny Noodle Bar Everyone in # Queues For', 'noodles', 'any', 'city'],
    ['Eating in # for a Day on Pocket Change', 'noodles'],
    ['Boat to Grill: Fresh Fish in #', 'grill', 'any', 'coast'],
  ],
  nature: [
    ['Hiking to the Hidden Waterfall Near #', 'waterfall', 'day'],
    ['Birdsong at Dawn Outside # | No Music', 'fields', 'dawn'],
    ['The Green Side of #: Parks, Woods & Trails', 'fields', 'day'],
    ['Forest Walk Near # With Natural Sound', 'waterfall', 'dawn'],
    ['The Best Beaches Around #', 'beach', 'day', 'coast'],
    ['Cliff Path to the Lighthouse, #', 'lighthouse', 'any', 'coast'],
    ['Waves at Sunset | # Coast in 4K', 'beach', 'dusk', 'coast'],
    ['Above the Clouds: A Ridge Hike From #', 'mountains', 'dawn', 'highland'],
    ['Camping Under the Stars Near #', 'mountains', 'night', 'highland'],
  ],
  live: [
    ['# Live Cam: Main Square, 24/7', 'palace'],
    ['# Rooftop Weather Cam', 'oldTown'],
    ['# Skyline Live in 4K', 'skyline', 'any', 'city'],
    ['# Bridge & River Traffic Cam', 'bridge', 'any', 'city'],
    ['# Harbour Cam: Ships, Tides & Weather', 'harbour', 'any', 'coast'],
    ['# Surf Cam', 'beach', 'day', 'coast'],
    ['# Summit Panorama Cam', 'mountains', 'any', 'highland'],
  ],
  events: [
    ["New Year's Eve Fireworks in # | Full Show", 'fireworks', 'night'],
    ['# Festival of Lights', 'lanterns', 'night'],
    ['Carnival Parade in #: The Best Moments', 'parade', 'day'],
    ['The Night All of # Dances in the Street', 'parade', 'night'],
    ['# Summer Fair, Opening Night', 'fair', 'dusk'],
    ['Every Ride at the # Funfair', 'fair'],
  ],
  music: [
    ['Street Band Stops the Crowd in #', 'guitar', 'day'],
    ['Rooftop Session: Acoustic Set Over #', 'guitar', 'dusk'],
    ['# Open Air | Closing Set', 'stage'],
    ['The Whole Crowd Sings the Encore in #', 'stage'],
    ['Late-Night Jazz in a # Courtyard', 'guitar', 'night'],
  ],
  sports: [
    ['Derby Day in #: The View From the Stands', 'stadium', 'any'],
    ['Last-Minute Winner! # Cup Final Highlights', 'stadium', 'night'],
    ['Cycling the Hardest Climb Around #', 'cycling', 'day'],
    ['# Gran Fondo: The Final 10 km', 'cycling', 'dusk'],
    ['# Regatta: Race Day on the Water', 'regatta', 'day', 'coast'],
  ],
  everyday: [
    ['What It Really Costs to Live in #', 'oldTown', 'day'],
    ['One Year After Moving to #: Honest Thoughts', 'cafe'],
    ['My Morning Commute in #', 'tram', 'dawn', 'city'],
  ],
};

const SIGHT_TITLES: [title: string, light: Light | 'any'][] = [
  ['#: The Full Tour in 4K', 'day'],
  ['# at Sunrise, Without the Crowds', 'dawn'],
  ['Is # Worth It? Tips, Timing & Best Views', 'day'],
  ['Golden Hour at #', 'dusk'],
  ['# by Night', 'night'],
  ['The Story Behind #', 'any'],
  ['# From Above | Drone Film', 'any'],
  ['What Most Visitors Miss at #', 'day'],
  ['A Quiet Walk Around #', 'dawn'],
];

/** The landmark lists give no kinds, so a sight's name decides what its videos show. */
const SIGHT_KINDS: [RegExp, Subject, Scene][] = [
  [/Market|Mercado|Bazaar|Souk/, 'food', 'market'],
  [/Stadi|Arena|Est[aá]dio|Stade|Circuit/, 'sports', 'stadium'],
  [/Bridge|Pont/, 'travel', 'bridge'],
  [/Castle|Castel|Fort|Citadel|Wall|Bel[eé]m Tower/, 'travel', 'castle'],
  [/Temple|Shrine|Pagoda|Wat |-ji\b|-dera\b/, 'travel', 'pagoda'],
  [/Tower|Building|Skytree|Burj|Center|Crossing/, 'travel', 'skyline'],
  [/Harbou?r|Marina|Port\b|Pier|Ribeira|Canal/, 'travel', 'harbour'],
  [/Tram|Lift|Funicular|Street|Avenue/, 'travel', 'tram'],
  [/Falls|Waterfall|Gorge|Forest|Cave/, 'nature', 'waterfall'],
  [/Beach|Praia|Playa|Island|Bay|Reef|Atoll/, 'nature', 'beach'],
  [/Cape|Cabo|Cliffs|Coast|Lighthouse/, 'nature', 'lighthouse'],
  [/Mount|Mont |Peak|Lake|Glacier|National Park|Pass\b|Alps|horn\b|fjord/i, 'nature', 'mountains'],
  [/Park|Garden|Valley/, 'nature', 'fields'],
  [
    /Pala|Muse|Cathedral|Basilica|Church|Mosque|Monastery|Square|Pra[cç]a|Mahal/,
    'travel',
    'palace',
  ],
];

export function sightStory(name: string, number: number): [Subject, Story] {
  const [, subject = 'travel', scene = 'oldTown'] =
    SIGHT_KINDS.find(([pattern]) => pattern.test(name)) ?? [];
  const [title = '#', light] = SIGHT_TITLES[(name.length + number) % SIGHT_TITLES.length] ?? [];
  return [subject, [title, scene, light]];
}

export function townStories({ kind, size, country }: SamplePlace, subject: Subject): Story[] {
  const isEastAsian = /JP|CN|KR|TW|VN|TH/.test(country);
  const fits = [undefined, kind, size >= 30 && 'city', isEastAsian && 'eastAsia'];
  return TOWN_STORIES[subject].filter(([, , , where]) => fits.includes(where));
}
