import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { Estimate, ImageKind } from '@/services/api/estimatesApi';
import { getEstimateFailure, type EstimateFailure } from '@/services/estimates/estimateFailure';
import { requestEstimate } from '@/services/estimates/requestEstimate';

type EstimateSource = { kind: 'text'; text: string } | { kind: ImageKind; imageUri: string };

export interface EstimateRequest {
  /** Does nothing while a request is pending. */
  start: (source: EstimateSource) => void;
  /** Cancels a pending request, or clears the failure of the last one. */
  reset: () => void;
  isPending: boolean;
  failure: EstimateFailure | null;
}

/** Runs one estimate at a time, and cancels it when the calling component unmounts. */
export function useEstimateRequest(onReady: (estimate: Estimate) => void): EstimateRequest {
  const { api, imageStore } = useRuntime();
  const pendingController = useRef<AbortController | null>(null);

  const mutation = useMutation({
    async mutationFn({ source, signal }: { source: EstimateSource; signal: AbortSignal }) {
      const input =
        source.kind === 'text'
          ? source
          : { kind: source.kind, image: await imageStore.createFormPart(source.imageUri) };
      return requestEstimate(api, input, signal);
    },
    // The options are those of the latest render, so `onReady` sees a slot changed while waiting.
    onSuccess(estimate, { signal }) {
      if (!signal.aborted) onReady(estimate);
    },
    onSettled(_estimate, _error, { signal }) {
      if (!signal.aborted) pendingController.current = null;
    },
    gcTime: 0,
  });

  useEffect(() => () => pendingController.current?.abort(), []);

  return {
    start(source) {
      if (pendingController.current) return;
      pendingController.current = new AbortController();
      mutation.mutate({ source, signal: pendingController.current.signal });
    },
    reset() {
      pendingController.current?.abort();
      pendingController.current = null;
      mutation.reset();
    },
    isPending: mutation.isPending,
    failure: mutation.error && getEstimateFailure(mutation.error),
  };
}
