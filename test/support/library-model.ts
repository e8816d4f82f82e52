import type { ItemDraft } from '@/core/trail-draft';

export interface ModelItem {
  key: string;
  note: string | null;
}

export interface ModelTrail {
  name: string;
  items: ModelItem[];
}

export function keyOf(draft: ItemDraft): string {
  if (draft.kind === 'place') return `place ${draft.place.name}`;
  return draft.kind === 'video' ? `video ${draft.videoId}` : `playlist ${draft.playlistId}`;
}

/** The rules of Trails and Recent over plain arrays. Each change says whether it was allowed. */
export class LibraryModel {
  /** Both are newest first. */
  trails: ModelTrail[] = [];
  recent: string[] = [];

  create(name: string, items: ModelItem[]) {
    if (!this.isName(name)) return false;
    this.trails.unshift({ name: name.trim(), items });
    return true;
  }

  rename(trail: ModelTrail, name: string) {
    if (!this.trails.includes(trail) || !this.isName(name)) return false;
    trail.name = name.trim();
    return true;
  }

  delete(trail: ModelTrail) {
    this.trails = this.trails.filter((other) => other !== trail);
    return true;
  }

  add(trail: ModelTrail, item: ModelItem, position = Infinity) {
    if (!this.trails.includes(trail) || trail.items.length >= 500) return false;
    if (trail.items.some(({ key }) => key === item.key)) return false;
    trail.items.splice(position, 0, item);
    return true;
  }

  holderOf(item: ModelItem) {
    return this.trails.find(({ items }) => items.includes(item));
  }

  remove(item: ModelItem) {
    const trail = this.holderOf(item);
    trail?.items.splice(trail.items.indexOf(item), 1);
    return trail !== undefined;
  }

  move(item: ModelItem, position: number) {
    const trail = this.holderOf(item);
    return !!trail && this.remove(item) && this.add(trail, item, position);
  }

  moveToTrail(item: ModelItem, target: ModelTrail) {
    const source = this.holderOf(item);
    if (source === target) return this.move(item, Infinity);
    if (!source || !this.add(target, item)) return false;
    source.items.splice(source.items.indexOf(item), 1);
    return true;
  }

  setNote(item: ModelItem, note: string) {
    if (!this.holderOf(item)) return false;
    item.note = note.trim() || null;
    return true;
  }

  view(key: string) {
    this.recent = [key, ...this.recent.filter((other) => other !== key)].slice(0, 200);
    return true;
  }

  forget(keys: string[]) {
    this.recent = this.recent.filter((key) => !keys.includes(key));
    return true;
  }

  private isName(name: string) {
    const { length } = [...new Intl.Segmenter().segment(name.trim())];
    return length >= 1 && length <= 60;
  }
}
