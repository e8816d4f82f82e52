import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

import type { ThumbnailCache } from '@/ports/thumbnails';

/** expo-image reports no size. These are the default folders of SDWebImage and Glide, under it. */
const FOLDER = Platform.OS === 'ios' ? 'com.hackemist.SDImageCache' : 'image_manager_disk_cache';

export const phoneThumbnails: ThumbnailCache = {
  async sizeInBytes() {
    const folder = new Directory(Paths.cache, FOLDER);
    return folder.exists ? (folder.size ?? 0) : 0;
  },
  async clear() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
