import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { toLocalDate } from '@/domain/localDate';
import { AccountContext } from '@/hooks/useAccount';
import { refreshLocalQueries } from '@/hooks/useLocalData';
import { useRuntime } from '@/hooks/useRuntime';
import { closeAccount, openAccount, type Account } from '@/services/account';
import { resetDay } from '@/store/dayStore';
import { clearToasts } from '@/store/toastStore';
import { createQueryClient } from './queryClient';
import { SignedInApp } from './SignedInApp';

/** Keeps the signed-in user's database open, with a query cache that no other account shares. */
export function AccountRoot(): ReactElement | null {
  const runtime = useRuntime();
  const { showBoundary } = useErrorBoundary();
  const [queryClient] = useState(createQueryClient);
  const [account, setAccount] = useState<Account | null>(null);

  useEffect(() => {
    const user = runtime.sessionStore.getState().session?.user;
    if (!user) return;
    resetDay(toLocalDate(runtime.getCurrentTime()));
    const opening = openAccount(runtime, user);
    opening.then(setAccount, showBoundary);
    return () => {
      clearToasts();
      queryClient.clear();
      // A failure to open has already reached the error boundary.
      void opening.then(
        (openedAccount) => closeAccount(runtime, openedAccount),
        () => undefined,
      );
    };
  }, [queryClient, runtime, showBoundary]);

  useEffect(
    () => account?.database.subscribe(() => void refreshLocalQueries(queryClient)),
    [account, queryClient],
  );

  if (!account) return null;
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <SignedInApp />
      </QueryClientProvider>
    </AccountContext>
  );
}
