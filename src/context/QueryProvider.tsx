import {focusManager, QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {AppState} from 'react-native';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read the local database, so being offline must not pause them. Nothing is cached
      // for a closed screen: a form must never start from an outdated row.
      queries: {networkMode: 'always', retry: false, gcTime: 0},
    },
  });
}

export function QueryProvider({children}: {children: ReactNode}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
