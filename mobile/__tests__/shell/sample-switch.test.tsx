import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { useIsSample } from '@/hooks/useIsSample';
import { useCompare } from '@/stores/compare';
import { startSession, useSession } from '@/stores/session';
import { answerApi } from '../support/api';
import { renderHookWithProviders } from '../support/render';

it.each([
  [true, [null, [], undefined]],
  [false, ['secret', ['listing'], 'saved']],
])(
  'forgets the demo’s session, Compare and answers only when the server turns real (%s)',
  async (isReal, left) => {
    await startSession('secret', { id: 'mina' });
    useCompare.setState({ ids: ['listing'] });
    answerApi(() => ({ data: { sample: true } }));
    const { result } = renderHookWithProviders(() => ({
      isSample: useIsSample(),
      client: useQueryClient(),
    }));
    await waitFor(() => expect(result.current.isSample).toBe(true));
    const { client } = result.current;
    client.setQueryData(['prices'], 'saved');

    answerApi(() => ({ data: { sample: !isReal } }));
    await act(() => client.refetchQueries({ queryKey: ['health'] }));

    await waitFor(() => expect(result.current.isSample).toBe(!isReal));
    expect([
      useSession.getState().token,
      useCompare.getState().ids,
      client.getQueryData(['prices']),
    ]).toEqual(left);
  },
);
