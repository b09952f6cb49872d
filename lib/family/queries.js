import { QueryClient } from '@tanstack/react-query';

/** Holds links and codes in memory. The socket says when they are stale. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: Infinity,
      networkMode: 'always',
      retry: (failures, error) => error.isPassing,
    },
  },
});

export async function refreshQueries() {
  // A read that is under way, or waiting to retry, may predate the change.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
