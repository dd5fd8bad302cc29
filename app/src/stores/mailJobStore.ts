import { create } from 'zustand';

export interface MailJobReference {
  /** The first segment of the job's API path. */
  resource: 'exports' | 'labels';
  id: string;
}

/** The jobs started on this phone whose outcome the user has not yet been told. */
export const useMailJobStore = create<{ watchedJobs: MailJobReference[] }>(() => ({
  watchedJobs: [],
}));

export function watchMailJob(job: MailJobReference): void {
  useMailJobStore.setState(({ watchedJobs }) => ({ watchedJobs: [...watchedJobs, job] }));
}

export function unwatchMailJob(jobId: string): void {
  useMailJobStore.setState(({ watchedJobs }) => ({
    watchedJobs: watchedJobs.filter(({ id }) => id !== jobId),
  }));
}

export function unwatchAllMailJobs(): void {
  useMailJobStore.setState({ watchedJobs: [] });
}
