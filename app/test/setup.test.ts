import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { getPersistOptions, queryClient } from '../src/services/queryClient';

afterEach(() => jest.useRealTimers());

it('leaves no timer pending after consecutive writes of the query cache', async () => {
  jest.useFakeTimers();
  const options = { queryClient, ...getPersistOptions('user-id') };
  await persistQueryClientSave(options);

  void persistQueryClientSave(options);
  await jest.advanceTimersByTimeAsync(0);

  expect(jest.getTimerCount()).toBe(0);
});
