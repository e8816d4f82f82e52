import type { VideoEntry } from '@/core/entry';

/** Why a video isn't playing. Only `gone` is the API's word, and so only it may lead to removal. */
export type Obstacle = 'gone' | 'notEmbeddable' | 'notFound' | 'refused' | 'failed' | 'offline';

const PLAYER_ERRORS: Record<number, Obstacle> = {
  100: 'notFound',
  101: 'notEmbeddable',
  150: 'notEmbeddable',
  152: 'refused',
  153: 'refused',
};

export function obstacleOfError(code: number | null): Obstacle {
  return (code !== null && PLAYER_ERRORS[code]) || 'failed';
}

/** What the API has said, before any player is tried. */
export function obstacleOfEntry({ state, video }: VideoEntry): Obstacle | null {
  if (state === 'gone') return 'gone';
  return video && !video.embeddable ? 'notEmbeddable' : null;
}

/** The others would stop the next video just the same. */
export function isAboutTheVideo(obstacle: Obstacle): boolean {
  return obstacle === 'gone' || obstacle === 'notEmbeddable' || obstacle === 'notFound';
}
