import { getDocumentAsync } from 'expo-document-picker';

import type { Sharing } from '@/ports/sharing';

/** Safari reads a download's address some time after the click. */
const DOWNLOAD_LIFETIME_MS = 60_000;

/** False where the browser has no share sheet, or refuses to open it. */
async function openShareSheet(text: string): Promise<boolean> {
  try {
    await navigator.share({ text });
    return true;
  } catch (error) {
    const closedByUser = error instanceof DOMException && error.name === 'AbortError';
    return closedByUser;
  }
}

export const webSharing: Sharing = {
  async shareText(text) {
    if (await openShareSheet(text)) return 'shared';
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
