import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '@/ports/sharing';

import { emptyTray } from './passing-files';

export const phoneSharing: Sharing = {
  async shareText(text) {
    // Android drops `url`, so links travel in the message.
    await Share.share({ message: text });
    return 'shared';
  },

  async shareFile({ name, mimeType, text }) {
    // The other app may read a file after the sheet has closed, so each stays until the next.
    const file = new File(emptyTray('outbox'), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  async pickFile() {
    // Any type, since phones know no type for KML, GPX or GeoJSON and would grey them out.
    const { assets } = await getDocumentAsync({ type: '*/*' });
    const picked = assets?.[0];
    if (!picked) return null;
    const file = new File(picked.uri);
    await file.move(emptyTray('inbox'));
    return { name: picked.name, size: file.size, read: () => file.bytes() };
  },
};
