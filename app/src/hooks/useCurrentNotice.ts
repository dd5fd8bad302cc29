import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { dismissNotice, useNoticeStore, type NoticeState } from '../stores/noticeStore';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

/** Returns the visible notice, announces it to screen readers and dismisses it on a timeout. */
export function useCurrentNotice(): NoticeState & { dismissNotice: () => void } {
  const { notice, anchor } = useNoticeStore();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const needsResponse = notice.action !== undefined || notice.tone === 'danger';
    const timer = setTimeout(dismissNotice, needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { notice, anchor, dismissNotice };
}
