import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createPhoneConnectivity } from '@/platform/phone/connectivity';
import { phoneLocation } from '@/platform/phone/location';
import { phoneSharing } from '@/platform/phone/sharing';
import { phoneThumbnails } from '@/platform/phone/thumbnails';
import { youtubeHeaders } from '@/platform/phone/youtube-headers';

import { device, system } from '../support/native/device';
import { APP_ID } from '../support/settings';

describe('connectivity', () => {
  test('follows the network from launch, and catches up after the background', async () => {
    device.online = false;
    const connectivity = createPhoneConnectivity();
    const heard: boolean[] = [];
    connectivity.subscribe(() => heard.push(connectivity.isOnline()));
    await nextTurn();

    system.setOnline(true);
    system.setOnline(true);
    device.online = false;
    system.setAppState('active');
    await nextTurn();
    expect(heard).toEqual([false, true, false]);
  });

  test('a slow answer doesn’t undo a later change', async () => {
    const connectivity = createPhoneConnectivity();
    system.setOnline(false);
    await nextTurn();
    expect(connectivity.isOnline()).toBe(false);
  });
});

test('location is asked for only on request', async () => {
  expect(await phoneLocation.permission()).toBe('undetermined');
  expect(await phoneLocation.requestPermission()).toBe('granted');
  expect(await phoneLocation.exactPosition()).toEqual(device.position);
});

describe('sharing', () => {
  test('links travel in the message', async () => {
    await phoneSharing.shareText('Porto app://place?lat=41&lng=-8');
    expect(device.sharedTexts).toEqual(['Porto app://place?lat=41&lng=-8']);
  });

  test('a file keeps its name, and only the last one stays on the phone', async () => {
    const files = [
      { name: 'Backup.json', mimeType: 'application/json', text: '{}' },
      { name: 'Café #1 50%.kml', mimeType: 'application/xml', text: '<kml>Sé</kml>' },
    ];
    for (const file of files) await phoneSharing.shareFile(file);
    expect(device.sharedFiles).toEqual(files);
    expect(new File(Paths.cache, 'outbox', 'Backup.json').exists).toBe(false);
  });

  test('a picked file tells its size before it is read', async () => {
    expect(await phoneSharing.pickFile()).toBeNull();
    device.fileToPick = { name: 'Places.GPX', content: 'abc' };
    const file = await phoneSharing.pickFile();
    expect(file).toMatchObject({ name: 'Places.GPX', size: 3 });
    expect([...(await file!.read())]).toEqual([97, 98, 99]);
  });
});

test.each(['a1:b2:c3', 'SHA1: A1:B2:C3', 'A1B2C3'])(
  'requests name the app with %s, and stay out of the HTTP cache',
  (cert) => {
    expect(youtubeHeaders(cert)).toEqual({
      'Cache-Control': 'no-cache, no-store',
      ...(Platform.OS === 'ios'
        ? { 'X-Ios-Bundle-Identifier': APP_ID }
        : { 'X-Android-Package': APP_ID, 'X-Android-Cert': 'A1B2C3' }),
    });
  },
);

test('thumbnails are measured apart from other cached files, and cleared from memory too', async () => {
  new File(Paths.cache, 'gazetteer.db').write('not a thumbnail');
  expect(await phoneThumbnails.sizeInBytes()).toBe(0);

  const folder =
    Platform.OS === 'ios' ? 'com.hackemist.SDImageCache/default' : 'image_manager_disk_cache';
  const thumbnail = new File(Paths.cache, folder, 'picture');
  thumbnail.create({ intermediates: true });
  thumbnail.write(new Uint8Array(1200));
  expect(await phoneThumbnails.sizeInBytes()).toBe(1200);

  const disk = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  const memory = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  await phoneThumbnails.clear();
  expect(disk).toHaveBeenCalled();
  expect(memory).toHaveBeenCalled();
});
