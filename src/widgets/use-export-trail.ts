import { placesFile, type ExportFormat } from '@/core/files/export-places';
import { countOf } from '@/core/format';
import type { ItemDraft, TrailDraft } from '@/core/trail-draft';
import { useServices } from '@/hooks/services';
import { showToast } from '@/ui/toast';

/** Hands a Trail's places to the share sheet, or downloads them, and says what stayed behind. */
export function useExportTrail(): (trail: TrailDraft, format: ExportFormat) => void {
  const { sharing } = useServices();

  return (trail, format) => {
    const count = (kind: ItemDraft['kind']): number =>
      trail.items.filter((item) => item.kind === kind).length;
    const onlyPlaces = `${format.toUpperCase()} holds only places`;
    if (count('place') === 0) return showToast(`${onlyPlaces}, and this Trail has none.`);

    const exported = `Exported ${countOf(count('place'), 'place')}`;
    const leftOut = (['video', 'playlist'] as const)
      .filter(count)
      .map((kind) => countOf(count(kind), kind))
      .join(' and ');
    sharing.shareFile(placesFile(trail, format)).then(
      () => showToast(leftOut ? `${exported}. Left out ${leftOut}: ${onlyPlaces}.` : exported),
      () => showToast("Couldn't make the file. Is the device's storage full?"),
    );
  };
}
