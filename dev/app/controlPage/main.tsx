import {MutationCache, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';

import {ControlPage} from './ControlPage';

const queryClient: QueryClient = new QueryClient({
  // The server is on this computer, so it is reachable when the browser reports no network.
  defaultOptions: {queries: {networkMode: 'always', retry: false}, mutations: {networkMode: 'always'}},
  mutationCache: new MutationCache({
    onError: error => window.alert(error.message),
    onSettled: () => queryClient.invalidateQueries(),
  }),
});

createRoot(document.body).render(
  <QueryClientProvider client={queryClient}>
    <ControlPage />
  </QueryClientProvider>,
);
