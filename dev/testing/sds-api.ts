import type { SdsMatch, SdsResult, SdsUploadResult } from '@reagentry/domain';
import { type ApiCaller, buildUploadForm } from './api-caller';

export async function findSdsMatch(caller: ApiCaller, productId: string): Promise<SdsMatch | null> {
  const { match } = await caller.get<SdsResult>(`/products/${productId}/sds`);
  return match;
}

/** Accepts or rejects the sheet that the product currently shows, and returns that sheet. */
export async function decideOnSheet(
  caller: ApiCaller,
  productId: string,
  decision: 'accept' | 'reject',
): Promise<SdsMatch> {
  const match = await findSdsMatch(caller, productId);
  if (!match) throw new Error(`No sheet to ${decision} for productId=${productId}`);
  await caller.post(`/products/${productId}/sds/${decision}`, { documentUrl: match.documentUrl });
  return match;
}

export function uploadSheet(
  admin: ApiCaller,
  content: Uint8Array,
  fields?: Record<string, string>,
): Promise<SdsUploadResult> {
  return admin.post('/sds-documents', buildUploadForm('sheet.pdf', content, fields));
}
