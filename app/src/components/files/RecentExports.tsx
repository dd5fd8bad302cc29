import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ErrorBanner, LoadingState, Section } from '..';
import { useRecentExports } from '../../hooks/useRecentExports';
import { isConnectionError } from '../../i18n/describeError';
import { formatRecentTime } from '../../utils/dates';
import { formatLocationPath, joinDetails } from '../../utils/text';
import { MailJobRow } from './MailJobRow';

export function RecentExports(): ReactElement | null {
  const { t } = useTranslation(['files', 'common']);
  const { data: jobs, error, isPending, refetch } = useRecentExports();
  // The screen's footer already says that it needs a connection.
  if (!jobs && isConnectionError(error)) return null;

  return (
    <Section title={t('export.recent')}>
      {isPending && <LoadingState />}
      {!jobs && (
        <ErrorBanner
          error={error}
          action={{ label: t('common:actions.retry'), onPress: refetch }}
        />
      )}
      {jobs?.length === 0 && <AppText color="muted">{t('export.noExports')}</AppText>}
      {jobs?.map((job) => {
        const details = [t(`export.scopeTypes.${job.scopeType}`), formatRecentTime(job.createdAt)];
        return (
          <MailJobRow
            key={job.id}
            job={job}
            title={formatLocationPath(job.scopePath.slice(-2))}
            subtitle={`${joinDetails(details)}\n${job.recipient}`}
          />
        );
      })}
    </Section>
  );
}
