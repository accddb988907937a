import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { create } from 'zustand';

import { useIsOnline } from '@/stores/connectionStore';

import { type Guide, useCompleteGuide, useIsGuidePending } from './useGuides';
import { useCurrentHome } from './useHomes';

const useHintStore = create<{ visibleHintId: string | null }>(() => ({ visibleHintId: null }));

function hideHint(hintId: string): void {
  if (useHintStore.getState().visibleHintId === hintId) useHintStore.setState({ visibleHintId: null });
}

/**
 * Decides whether one hint is visible. Showing it completes its guide, so it appears once for each
 * account. It stays until it is dismissed or its screen loses focus, and no other hint appears meanwhile.
 */
export function useGuideHint(guide: Guide) {
  const hintId = useId();
  const visibleHintId = useHintStore((state) => state.visibleHintId);
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isPending = useIsGuidePending(guide);
  const completeGuide = useCompleteGuide();
  // The task of every guide requires an owner or an admin.
  const isApplicable = useCurrentHome().canManage && isFocused;
  const shouldAppear = isApplicable && isOnline && isPending && visibleHintId === null;

  useEffect(() => {
    // Another hint's effect can run earlier in the same commit.
    if (!shouldAppear || useHintStore.getState().visibleHintId !== null) return;
    useHintStore.setState({ visibleHintId: hintId });
    completeGuide(guide);
  }, [shouldAppear, hintId, guide, completeGuide]);

  useEffect(() => {
    if (isApplicable) return () => hideHint(hintId);
  }, [isApplicable, hintId]);

  return { isVisible: visibleHintId === hintId, dismiss: () => hideHint(hintId) };
}
