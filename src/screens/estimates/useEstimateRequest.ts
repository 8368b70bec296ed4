import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import type { Estimate, EstimateInput, ImageKind } from '@/services/api/estimatesApi';
import { getEstimateFailure, type EstimateFailure } from '@/services/estimates/estimateFailure';
import { requestEstimate } from '@/services/estimates/requestEstimate';

type EstimateSource = { kind: 'text'; text: string } | { kind: ImageKind; uri: string };

export interface EstimateRequest<Source> {
  /** Does nothing while a request is pending. */
  start: (source: Source) => void;
  /** Cancels a pending request, or clears the failure of the last one. */
  reset: () => void;
  isPending: boolean;
  failure: EstimateFailure | null;
}

/** Runs one estimate at a time, and cancels it when the calling component unmounts. */
export function useEstimateRequest<Source extends EstimateSource>(
  onReady: (estimate: Estimate, source: Source) => void,
): EstimateRequest<Source> {
  const { api, imageStore } = useRuntime();
  const pendingController = useRef<AbortController | null>(null);

  async function createInput(source: EstimateSource): Promise<EstimateInput> {
    if (source.kind === 'text') return source;
    return { kind: source.kind, image: await imageStore.createFormPart(source.uri) };
  }

  const mutation = useMutation({
    async mutationFn({ source, signal }: { source: Source; signal: AbortSignal }) {
      return requestEstimate(api, await createInput(source), signal);
    },
    // The options are those of the latest render, so `onReady` sees a slot changed while waiting.
    onSuccess(estimate, { source, signal }) {
      if (!signal.aborted) onReady(estimate, source);
    },
    onSettled(_estimate, _error, { signal }) {
      if (!signal.aborted) pendingController.current = null;
    },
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
