import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { dismissNotice, useNoticeStore, type Notice } from '../stores/noticeStore';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

/** Returns the visible notice, announces it to screen readers and dismisses it on a timeout. */
export function useCurrentNotice(): { notice: Notice | null; dismissNotice: () => void } {
  const notice = useNoticeStore((state) => state.notice);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const needsResponse = notice.action !== undefined || notice.tone === 'danger';
    const timer = setTimeout(dismissNotice, needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return { notice, dismissNotice };
}
