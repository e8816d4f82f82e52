import { categoryOf } from './categories';

it.each([
  [{ categoryId: '19' }, 'travel'],
  [{ topics: ['Tourism'] }, 'travel'],
  [{ categoryId: '19', topics: ['Food'] }, 'food'],
  [{ topics: ['Association_football'] }, 'sports'],
  [{ topics: ['Sports_game', 'Music_video_game'] }, 'video'],
  [{ topics: ['Jazz'] }, 'music'],
  [{ categoryId: '19', foundAs: 'nature' }, 'nature'],
  [{ foundAs: 'food' }, 'video'],
  [{ categoryId: '19', isLive: true }, 'live'],
])('%j carries the %s icon', (video, category) => {
  expect(categoryOf({ categoryId: '22', topics: [], isLive: false, ...video })).toBe(category);
});
