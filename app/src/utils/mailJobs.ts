import type { JobStatus, MailJob } from '@reagentry/domain';
import type { Tone } from '../theme';

export type MailJobPhase = JobStatus | 'retrying';

export const MAIL_JOB_TONES: Record<MailJobPhase, Tone> = {
  queued: 'primary',
  retrying: 'attention',
  sent: 'success',
  failed: 'danger',
};

export function getMailJobPhase({ status, error }: MailJob): MailJobPhase {
  return status === 'queued' && error !== null ? 'retrying' : status;
}
