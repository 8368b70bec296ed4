import { useEffect, useRef } from 'react';
import { updateEstimate, type EstimateKind } from '@/services/api/estimatesApi';
import { useEstimateDrafts } from './useEstimateDrafts';
import { useRuntime } from './useRuntime';

/**
 * For the screen that shows an estimate. The returned function records a save and deletes the
 * draft. When the screen closes, the server is told whether the estimate was saved or discarded.
 */
export function useEstimateOutcome(kind: EstimateKind, estimateId: string | undefined): () => void {
  const { api } = useRuntime();
  const { deleteDraft } = useEstimateDrafts();
  const isSaved = useRef(false);

  useEffect(() => {
    if (!estimateId) return undefined;
    return () => {
      // The diary does not depend on the status, so a failed update is not repeated.
      updateEstimate(api, estimateId, isSaved.current ? 'saved' : 'discarded').catch(
        () => undefined,
      );
    };
  }, [api, estimateId]);

  return () => {
    isSaved.current = true;
    deleteDraft(kind);
  };
}
