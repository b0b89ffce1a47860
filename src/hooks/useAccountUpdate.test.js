import { act } from '@testing-library/react-native';

import { mockNetworkFailure } from '../testing/mockApi';
import { renderDataHook, runMutation } from '../testing/renderDataHook';
import { useAccount } from './useAccount';
import { useAccountUpdate } from './useAccountUpdate';

function useAccountSetting() {
  return { account: useAccount(), mutation: useAccountUpdate() };
}

it('shows a change before the server answers', async () => {
  const { result } = renderDataHook(useAccountSetting);

  await act(async () => result.current.mutation.mutate({ available: false }));

  expect(result.current.account.available).toBe(false);
});

it('undoes a change that fails', async () => {
  mockNetworkFailure('PATCH /me');
  const { result } = renderDataHook(useAccountSetting);

  await runMutation(result.current.mutation, { available: false });

  expect(result.current.account.available).toBe(true);
});
