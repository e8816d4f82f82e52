import { screen } from '@testing-library/react-native';

import { launchPhone } from '../support/phone';

test('agreeing leads to the tabs, and is remembered at the next launch', async () => {
  const phone = await launchPhone();
  await screen.findByRole('button', { name: 'Agree and continue' });
  expect(phone.youtube.requests).toEqual([]);

  await phone.agree();
  expect(await screen.findByText('Recent')).toBeOnTheScreen();

  await phone.relaunch();
  expect(await screen.findByText('Recent')).toBeOnTheScreen();
  expect(screen.queryByText('Agree and continue')).not.toBeOnTheScreen();
});
