import type { Catalogue, Video } from './catalogue';
import { siblingId } from './pictures/picture';

/** A cam's later ids follow from its first, so one that was saved still opens after a reload. */
const RESTARTS_BEFORE_RELOAD = 10;

/** Restarts every cam without listing them, which a worldwide catalogue is too large for. */
export function withCamRestarts(base: Catalogue): {
  catalogue: Catalogue;
  restartAllStreams: () => void;
} {
  let restarts = 0;

  function stream(cam: Video, number: number): Video {
    const broadcast = number < restarts ? 'completed' : 'live';
    return { ...cam, id: siblingId(cam.id, number), broadcast };
  }

  const current = (video: Video): Video =>
    video.broadcast === 'live' ? stream(video, restarts) : video;

  const catalogue: Catalogue = {
    playlist: base.playlist,
    video(id) {
      for (let number = 0; number <= restarts + RESTARTS_BEFORE_RELOAD; number++) {
        const first = base.video(siblingId(id, -number));
        if (first?.broadcast === 'live') return stream(first, number);
        if (first && number === 0) return first;
      }
      return undefined;
    },
    channel(id) {
      const channel = base.channel(id);
      if (!channel || restarts === 0) return channel;
      const uploads = channel.videoIds.flatMap((videoId) => base.video(videoId) ?? []);
      const newIds = uploads
        .filter(({ broadcast }) => broadcast === 'live')
        .map((cam) => current(cam).id);
      return { ...channel, videoIds: [...newIds, ...channel.videoIds] };
    },
    within: (circle) => base.within(circle).map(current),
    candidatesFor: (words) => base.candidatesFor(words).map(current),
  };

  return { catalogue, restartAllStreams: () => restarts++ };
}
