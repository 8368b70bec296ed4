import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Drafts } from '@/store/draftStore';
import { useAccount } from './useAccount';

/** Like useState, for a draft that is stored with the account. Undefined means no draft. */
export function useDraft<Name extends keyof Drafts>(
  name: Name,
): [Drafts[Name], (draft: Drafts[Name]) => void] {
  const { drafts } = useAccount();
  const draft = useStore(drafts, (state) => state[name]);
  const setDraft = useCallback(
    (value: Drafts[Name]) => drafts.setState({ [name]: value }),
    [drafts, name],
  );
  return [draft, setDraft];
}
