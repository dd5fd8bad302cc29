import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { setNoticeAnchor } from '../stores/noticeStore';

/** While the screen is focused, shows notices `bottomOffset` above its bottom edge. */
export function useNoticeAnchor(bottomOffset: number): void {
  useFocusEffect(useCallback(() => setNoticeAnchor({ bottomOffset }), [bottomOffset]));
}
