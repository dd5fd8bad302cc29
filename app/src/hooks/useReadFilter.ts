import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ReadFilter } from '../services/scanning/readFilter';
import type { ScannedCode } from '../services/scanning/scannedCode';
import { systemClock } from '../utils/systemClock';

/** Returns a filter that passes accepted codes to `onAccept` while the screen is focused. */
export function useReadFilter(onAccept: (code: ScannedCode) => void): ReadFilter {
  const [filter] = useState(() => new ReadFilter(systemClock));
  const isFocused = useIsFocused();
  const handleAccept = useEffectEvent(onAccept);

  useEffect(() => {
    if (!isFocused) return;
    filter.startAccepting((code) => handleAccept(code));
    return () => filter.stopAccepting();
  }, [filter, isFocused]);

  return filter;
}
