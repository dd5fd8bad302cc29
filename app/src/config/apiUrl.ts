import Constants from 'expo-constants';
import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

/** Returns the server address that app.config.ts took from `API_URL` at build time. */
export function getReleaseApiUrl(): string {
  const apiUrl = httpsUrlSchema.safeParse(Constants.expoConfig?.extra?.apiUrl);
  if (!apiUrl.success) throw new Error('The app was built without an https API_URL');
  return apiUrl.data;
}
