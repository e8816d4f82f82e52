import { isAboutTheVideo, obstacleOfError } from './obstacle';

test.each([
  [100, 'notFound', true],
  [101, 'notEmbeddable', true],
  [150, 'notEmbeddable', true],
  [152, 'refused', false],
  [153, 'refused', false],
  [5, 'failed', false],
  [999, 'failed', false],
  [null, 'failed', false],
] as const)('player error %p is %s; about the video alone: %p', (code, obstacle, isAboutIt) => {
  expect(obstacleOfError(code)).toBe(obstacle);
  expect(isAboutTheVideo(obstacle)).toBe(isAboutIt);
});
