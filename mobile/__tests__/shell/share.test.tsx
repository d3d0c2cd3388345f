import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { ShareButton } from '@/components/ui/ShareButton';
import { API_URL } from '@/lib/api-url';
import { renderWithProviders } from '../support/render';

it('hands the share sheet a web link that holds the view, and claims no copy', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: Share.sharedAction });
  const params = {
    regionCode: '11500-화곡동',
    compare: ['11', '26'],
    month: undefined,
  };
  renderWithProviders(<ShareButton path="/prices" params={params} />);
  await act(async () => fireEvent.press(screen.getByLabelText('Share')));

  expect(share.mock.calls).toEqual([
    [
      {
        message: `${API_URL}/app/prices?regionCode=11500-${encodeURIComponent('화곡동')}&compare=11&compare=26`,
      },
    ],
  ]);
  expect(screen.queryByText('Link copied')).toBeNull();
});
