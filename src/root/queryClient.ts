import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  // Most queries read SQLite and must run offline; a request reports its own failure at once.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnWindowFocus: false }, mutations: options },
  });
}
