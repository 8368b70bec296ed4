import { useMemo } from 'react';
import { createEstimateDrafts, type EstimateDrafts } from '@/services/estimates/estimateDrafts';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';

export function useEstimateDrafts(): EstimateDrafts {
  const runtime = useRuntime();
  const account = useAccount();
  return useMemo(() => createEstimateDrafts(runtime, account), [runtime, account]);
}
