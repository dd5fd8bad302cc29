import type { ComponentType } from 'react';
import type { ApiClient } from '../services/apiClient';
import type { CrashLogger } from '../services/crashLogger';
import type { TokenStore } from '../services/tokenStore';
import type { PdfViewProps } from './pdfView';

/** The parts that differ between entry points. Each entry passes its own to `createApp`. */
export interface AppDependencies {
  apiClient: ApiClient;
  tokenStore: TokenStore;
  crashLogger: CrashLogger;
  PdfView: ComponentType<PdfViewProps>;
  /** Opens the settings in which the user can allow the camera. */
  openSettings: () => Promise<void>;
}

let appDependencies: AppDependencies | null = null;

export function setAppDependencies(dependencies: AppDependencies): void {
  appDependencies = dependencies;
}

export function getAppDependencies(): AppDependencies {
  if (!appDependencies) throw new Error('getAppDependencies() was called before createApp()');
  return appDependencies;
}
