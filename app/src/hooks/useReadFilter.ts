import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { i18n } from '../i18n';
import { ReadFilter } from '../services/scanning/readFilter';
import type { ScannedCode } from '../services/scanning/scannedCode';
import { showNotice } from '../stores/noticeStore';
import { systemClock } from '../utils/systemClock';

/** Returns a filter that passes accepted codes to `onAccept` while the screen is focused. */
export function useReadFilter(onAccept: (code: ScannedCode) => void): ReadFilter {
  const [filter] = useState(() => new ReadFilter(systemClock));
  const isFocused = useIsFocused();
  const handleAccept = useEffectEvent(onAccept);

  useEffect(() => {
    if (!isFocused) return;
    filter.startAccepting({
      onAccept: (code) => handleAccept(code),
      onAmbiguity: () =>
        showNotice({ tone: 'attention', message: i18n.t('scanning:camera.ambiguous') }),
    });
    return () => filter.stopAccepting();
  }, [filter, isFocused]);

  return filter;
}
