import { screen, userEvent } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';

import { closeDatabases } from '../support/native/op-sqlite';
import { launchPhone } from '../support/phone';

const standIn = { videos: [{ id: 'tram', title: 'Tram 28' }] };

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const openTab = async (name) => userEvent.press(await screen.findByText(name));

async function createTrail(name) {
  await openTab('Trails');
  await press('Create');
  await userEvent.paste(screen.getByLabelText('Trail name'), name);
  await press('Save');
  await screen.findByText(`${name} (0)`);
}

test('an error in one screen leaves the others working, and it can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const AdSlot = jest.fn(() => {
    throw new Error('A faulty ad');
  });
  const phone = await launchPhone({ standIn, ports: { AdSlot } });
  await phone.agree();
  await screen.findByText('This screen stopped working');

  await createTrail('Lisbon');

  AdSlot.mockReturnValue(null);
  await openTab('Map');
  await press('Try again');
  expect(await screen.findByText('Search places')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a user database that is damaged or too new is named, and never reset', async () => {
  const phone = await launchPhone({ standIn });
  await phone.agree();
  await createTrail('Lisbon');
  closeDatabases();
  const file = Paths.document.list().find(({ name }) => name.endsWith('.db')) as File;
  const sound = file.bytesSync();

  for (const [spoilt, message] of [
    [sound.slice().fill(0, 4096, 8192), /is damaged\. It has been left exactly as it is/],
    // The header holds `user_version` in bytes 60 to 63.
    [sound.slice().fill(99, 63, 64), /saved by a newer version of this app/],
  ]) {
    file.write(spoilt);
    await phone.relaunch();
    await screen.findByText(message);
    await press('Try again');
    await screen.findByText(message);
    closeDatabases();
    expect(Buffer.compare(file.bytesSync(), spoilt)).toBe(0);
  }

  file.write(sound);
  await phone.relaunch();
  await openTab('Trails');
  expect(await screen.findByText('Lisbon (0)')).toBeOnTheScreen();
});

test('a missing YouTube key is named, nothing is sent, and Trails still work', async () => {
  process.env.EXPO_PUBLIC_YOUTUBE_API_KEY = '';
  const named = /No YouTube key\. Set EXPO_PUBLIC_YOUTUBE_API_KEY/;
  const phone = await launchPhone({ standIn });
  await phone.agree();
  await phone.map.panTo({ lat: 38.71, lng: -9.14, zoom: 12 });
  await screen.findByText(named);

  await createTrail('Lisbon');
  await phone.openLink('app://video/tram');
  await screen.findByText(named);
  expect(phone.youtube.requests).toEqual([]);
});
