import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { fixture, readContent } from '../support/files';
import { launchPhone } from '../support/phone';

test("a picked KML is saved, and reaches the share sheet in a backup, through the phone's adapters", async () => {
  const press = async (text) => userEvent.press(await screen.findByText(text));
  const fileToPick = { name: 'Japan.kml', content: fixture('files/organic-maps.kml') };
  const phone = await launchPhone({ fileToPick });
  await phone.agree();
  for (const label of ['Trails', 'Import', 'Choose a file']) await press(label);
  expect(await screen.findByText('3 places')).toBeOnTheScreen();
  await press('Save as a Trail');
  expect(await screen.findByLabelText('Trail options')).toBeOnTheScreen();

  await phone.relaunch();
  for (const label of ['Settings', 'Back up everything']) await press(label);
  await waitFor(() => expect(phone.device.sharedFiles).toHaveLength(1));
  const { backup } = await readContent(phone.device.sharedFiles[0].text);
  expect(backup.trails).toMatchObject((await readContent(fileToPick.content)).trails);
});
