import { QueryClient } from '@tanstack/react-query';

import { useSessionStore } from '../store/sessionStore';

/** A request without a connection fails at once and is shown, instead of waiting silently. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

useSessionStore.subscribe(({ session }, { session: previousSession }) => {
  if (session?.user.id !== previousSession?.user.id) queryClient.removeQueries();
  else if (session !== previousSession) void queryClient.invalidateQueries();
});
