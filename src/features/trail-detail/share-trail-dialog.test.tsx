import { render, screen, userEvent } from '@testing-library/react-native';

import { ServicesContext } from '@/hooks/services';

import { ShareTrailDialog } from './share-trail-dialog';

test('offers only the file once its notes make a Trail too large for a link', async () => {
  const note = 'a'.repeat(10_000);
  const items = Array.from({ length: 101 }, (_, n) => ({ kind: 'video', videoId: `v${n}`, note }));
  const sharing = { shareFile: jest.fn().mockResolvedValue(undefined) };
  render(
    <ServicesContext value={{ sharing, webUrl: null }}>
      <ShareTrailDialog trail={{ name: 'Long', items }} onClose={() => {}} />
    </ServicesContext>,
  );
  expect(screen.getByRole('button', { name: 'Share link' })).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('checkbox', { name: /Include my notes/ }));
  expect(screen.getByText(/too large for a link/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share link' })).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Share as a file' }));
  expect(JSON.parse(sharing.shareFile.mock.calls[0][0].text).items).toEqual(items);
});
