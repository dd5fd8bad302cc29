import { mailJobSchema, type MailJob } from '@reagentry/domain';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { i18n } from '../i18n';
import { fetchApi } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import { watchMailJob, type MailJobReference } from '../stores/mailJobStore';
import { showNotice } from '../stores/noticeStore';
import { getMailJobPhase, MAIL_JOB_TONES, type MailJobPhase } from '../utils/mailJobs';

export const POLL_INTERVALS_MS: Record<MailJobPhase, number | false> = {
  queued: 500,
  retrying: 5000,
  sent: false,
  failed: false,
};

/** Returns the job, polling until it is sent or has failed. */
export function useMailJob({ resource, id }: MailJobReference): MailJob | undefined {
  return useQuery({
    queryKey: [resource, id],
    queryFn: ({ signal }) => fetchApi({ path: `/${resource}/${id}`, signal }, mailJobSchema),
    refetchInterval: ({ state: { data, error } }) =>
      POLL_INTERVALS_MS[data && !error ? getMailJobPhase(data) : 'retrying'],
  }).data;
}

/** Starts a job, whose outcome `MailJobNotices` then announces on whichever screen is open. */
export function useStartMailJob<Input, Job extends MailJob>(
  resource: MailJobReference['resource'],
  jobSchema: z.ZodType<Job>,
): UseMutationResult<Job, Error, Input> {
  return useMutation({
    mutationFn: (body) => fetchApi({ method: 'POST', path: `/${resource}`, body }, jobSchema),
    onSuccess: ({ id }) => {
      showNotice({ message: i18n.t(`files:job.${resource}.queued`), tone: MAIL_JOB_TONES.queued });
      void invalidateResources(resource);
      watchMailJob({ resource, id });
    },
  });
}
