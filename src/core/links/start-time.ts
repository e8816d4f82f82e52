/** Reads `90`, `90s`, `1m30s` or `1:30`. A time that can't be read starts from the beginning. */
export function readStartTime(text: string | null): { startSec?: number } {
  const match =
    /^(?:(\d{1,5})h)?(?:(\d{1,7})m)?(?:(\d{1,9})(?:\.\d+)?s?)?$/i.exec(text ?? '') ??
    /^(?:(\d{1,5}):)?(\d{1,7}):(\d\d)$/.exec(text ?? '');
  const [, hours = 0, minutes = 0, seconds = 0] = match ?? [];
  const startSec = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return startSec > 0 ? { startSec } : {};
}
