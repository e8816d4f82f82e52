import { countByKind } from '@/core/count-by-kind';
import { placesFile, type ExportFormat } from '@/core/files/export-places';
import type { TrailDraft } from '@/core/trail-draft';
import { useServices } from '@/hooks/services';
import { useOneAtATime } from '@/ui/press-guards';
import { showToast } from '@/ui/toast';

/** Hands a Trail's places to the share sheet, or downloads them, and says what stayed behind. */
export function useExportTrail(): (trail: TrailDraft, format: ExportFormat) => void {
  const { sharing } = useServices();
  return useOneAtATime(async (trail, format) => {
    const places = trail.items.filter(({ kind }) => kind === 'place');
    const others = trail.items.filter(({ kind }) => kind !== 'place');
    const onlyPlaces = `${format.toUpperCase()} holds only places`;
    if (places.length === 0) return showToast(`${onlyPlaces}, and this Trail has none.`);
    try {
      await sharing.shareFile(placesFile(trail, format));
      const leftOut = others.length > 0 ? `. Left out ${countByKind(others)}: ${onlyPlaces}.` : '';
      showToast(`Exported ${countByKind(places)}${leftOut}`);
    } catch {
      showToast("Couldn't make the file. Is the device's storage full?");
    }
  });
}
