import { i18n } from '../../i18n';
import type { ConflictResult } from '../../services/scanQueue/queuedScan';

/** Returns the user-facing headline and explanation of a conflict. */
export function describeConflict({ outcome, product, location, reason }: ConflictResult): {
  title: string;
  message: string;
} {
  return {
    title: i18n.t(`scanning:conflicts.${outcome}.title`),
    message: i18n.t(`scanning:conflicts.${outcome}.message`, { product, location, reason }).trim(),
  };
}
