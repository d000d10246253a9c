import { Share } from 'react-native';

import { shareSheet } from '../shareSheet';

it('passes the title as the subject on both platforms', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'dismissedAction' });

  await shareSheet.shareText({ title: 'Report', message: 'Score 71' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Report', message: 'Score 71' },
    { subject: 'Report' },
  );
});
