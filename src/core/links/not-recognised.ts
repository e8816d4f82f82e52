import { Refusal } from '@/core/refusal';

export const LINK_NOT_RECOGNISED = 'Link not recognised';

export function notRecognised(cause?: string): Refusal {
  return new Refusal(cause ? `${LINK_NOT_RECOGNISED}: ${cause}` : LINK_NOT_RECOGNISED);
}
