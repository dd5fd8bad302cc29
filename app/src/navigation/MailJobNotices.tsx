import { useEffect, type ReactElement } from 'react';
import { useMailJob } from '../hooks/useMailJob';
import { i18n } from '../i18n';
import { invalidateResources } from '../services/invalidateResources';
import {
  unwatchAllMailJobs,
  unwatchMailJob,
  useMailJobStore,
  type MailJobReference,
} from '../stores/mailJobStore';
import { showNotice } from '../stores/noticeStore';
import { getMailJobPhase, MAIL_JOB_TONES } from '../utils/mailJobs';

/** Announces the outcome of each export and label job that the signed-in user starts. */
export function MailJobNotices(): ReactElement[] {
  const watchedJobs = useMailJobStore((state) => state.watchedJobs);
  useEffect(() => unwatchAllMailJobs, []);
  return watchedJobs.map((job) => <MailJobNotice key={job.id} {...job} />);
}

function MailJobNotice({ resource, id }: MailJobReference): null {
  const job = useMailJob({ resource, id });
  const phase = job ? getMailJobPhase(job) : 'queued';
  const cause = job?.error;

  useEffect(() => {
    if (phase === 'queued') return;
    const message = i18n.t(`files:job.${resource}.${phase}`, { cause });
    showNotice({ message, tone: MAIL_JOB_TONES[phase] });
    void invalidateResources(resource);
    if (phase !== 'retrying') unwatchMailJob(id);
  }, [resource, id, phase, cause]);

  return null;
}
