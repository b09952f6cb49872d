import {
  act,
  configure,
  renderHook,
  waitFor,
} from '@testing-library/react-native';
import { inCurrentShape } from '@/core/catalogue/blank';
import { packCopy } from '@/core/catalogue/packing';
import { useCollege, useCollegeDetails } from '@/hooks/colleges/useCollege';
import { ApiError } from '@/lib/api/ApiError';
import {
  refreshCatalogue,
  useCatalogue,
  watchCatalogue,
} from '@/stores/catalogue';
import { useConnection } from '@/stores/connection';

configure({ asyncUtilTimeout: 30_000 });

const COLLEGE = inCurrentShape({
  id: '900001',
  name: 'Invented College',
  outcomes: { retention: 0.9 },
});
const { shards, ...summaries } = packCopy([COLLEGE]);
const SHARDS = [...shards];

// What the server can give just now, by path.
const mockReplies = {};
const mockGet = async (url) => {
  const reply = mockReplies[url] ?? new ApiError(0);
  if (reply instanceof Error) throw reply;
  return reply;
};
jest.mock('@/stores/records', () => ({
  workspace: () => ({
    api: {
      get: mockGet,
      send: async ({ url }) => ({ data: await mockGet(url) }),
    },
  }),
}));

async function detailsOf(id, status) {
  const { result } = renderHook(() => useCollegeDetails(id));
  await waitFor(() => expect(result.current.status).toBe(status));
  return result;
}

test('from a first start with no signal to profiles that need none', async () => {
  const stopWatching = watchCatalogue();
  const summary = renderHook(() => useCollege(COLLEGE.id)).result;
  await waitFor(() => expect(useCatalogue.getState().status).toBe('error'));

  mockReplies['/catalogue'] = {
    version: 'a',
    meta: {},
    ...summaries,
  };
  useConnection.setState({ isOnline: false });
  useConnection.setState({ isOnline: true });
  await waitFor(() => expect(summary.current?.name).toBe(COLLEGE.name));

  const retried = await detailsOf(COLLEGE.id, 'error');
  const waiting = await detailsOf(COLLEGE.id, 'error');
  mockReplies['/catalogue/details/900001'] = COLLEGE;
  await act(async () => retried.current.retry());
  await waitFor(() => expect(retried.current.college).toEqual(COLLEGE));

  delete mockReplies['/catalogue/details/900001'];
  mockReplies['/catalogue/details'] = {
    version: 'a',
    shards: SHARDS,
  };
  await act(refreshCatalogue);
  await waitFor(() => expect(waiting.current.college).toEqual(COLLEGE));

  mockReplies['/catalogue/details/constructor'] = new ApiError(404);
  await detailsOf('constructor', 'missing');
  stopWatching();
});
