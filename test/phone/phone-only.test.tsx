// What a browser does by itself, and a phone only when it is told to.
import { render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as Location from 'expo-location';
import Info from 'lucide-react-native/icons/info';
import { AccessibilityInfo, Keyboard, Platform, TextInput } from 'react-native';

import { createDatabase } from '@/data/database';
import { RadiusField } from '@/features/filters/radius-field';
import { createPhoneDatabases, openBundledFile } from '@/platform/phone/databases';
import { phoneLocation } from '@/platform/phone/location';
import { phoneSharing } from '@/platform/phone/sharing';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { showToast } from '@/ui/toast';

import { device } from '../support/native/device';

const spoken = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

beforeEach(() => jest.clearAllMocks());

test('no database needs a folder for temporary files', async () => {
  const databases = createPhoneDatabases('app');
  for (const file of [databases.openUser(), databases.openCache(), openBundledFile(1)]) {
    expect(await createDatabase(await file).query('PRAGMA temp_store')).toEqual([
      { temp_store: 2 },
    ]);
  }
});

test('copies of a shared and a picked backup go with the cache', async () => {
  await phoneSharing.shareFile({ name: 'Backup.json', mimeType: 'application/json', text: '{}' });
  device.fileToPick = { name: 'Backup.json', content: '{}' };
  await phoneSharing.pickFile();
  expect(Paths.cache.list()).toHaveLength(2);

  await createPhoneDatabases('app').deleteCache();
  expect(Paths.cache.list()).toEqual([]);
});

test('getting a position opens no dialog of the system’s', async () => {
  const getPosition = jest.spyOn(Location, 'getCurrentPositionAsync');
  device.locationPermission = 'granted';
  await phoneLocation.exactPosition();
  expect(getPosition.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: false }]);
});

test('a field’s error is spoken, and its selection stays readable', () => {
  render(<TextField label="Trail name" />);
  screen.rerender(<TextField label="Trail name" error="Give the Trail a name." />);
  expect(spoken()).toEqual(['Give the Trail a name.']);
  expect(screen.getByLabelText('Trail name').props.selectionColor).toMatch(
    Platform.OS === 'android' ? /^#\w{8}$/ : /^#\w{6}$/,
  );
});

test('a dialog’s field takes the focus at once on iOS, and after its window on Android', async () => {
  render(<TextField label="Trail name" autoFocus />);
  const isIos = Platform.OS === 'ios';
  expect(screen.getByLabelText('Trail name')).toHaveProp('autoFocus', isIos);
  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(isIos ? 0 : 1));
});

test('the slider has a native label, and only a change of radius is spoken', () => {
  render(<RadiusField value={10} onChange={jest.fn()} />);
  screen.rerender(<RadiusField value={11} onChange={jest.fn()} />);
  expect(spoken()).toEqual(['11 km']);
  expect(screen.getByLabelText('Radius').props).toMatchObject({
    accessibilityLabel: 'Radius',
    accessibilityValue: { text: '11 km' },
  });
});

test('a notice is spoken on iOS, which has no live regions', () => {
  render(<Notice icon={Info} message="Offline" />);
  expect(spoken()).toEqual(Platform.OS === 'ios' ? ['Offline'] : []);
});

test('a toast is spoken, and is never left behind the keyboard', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  showToast('Saved');
  expect(spoken()).toEqual(['Saved']);
  expect(dismiss).toHaveBeenCalled();
});
