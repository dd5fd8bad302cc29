import { LIMITS } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Card, Section } from '..';
import { MAX_CATALOG_MEGABYTES } from '../../hooks/useCatalog';

const TOPICS = ['format', 'requiredColumns', 'optionalColumns'] as const;
const FILE_LIMITS = { megabytes: MAX_CATALOG_MEGABYTES, rowCount: LIMITS.catalogRows };

export function CatalogFormatGuide(): ReactElement {
  const { t } = useTranslation('files');
  return (
    <Section title={t('catalog.formatTitle')}>
      <Card>
        {TOPICS.map((topic) => (
          <View key={topic} accessible>
            <AppText variant="detail" color="muted">
              {t(`catalog.${topic}`)}
            </AppText>
            <AppText>{t(`catalog.${topic}Value`, FILE_LIMITS)}</AppText>
          </View>
        ))}
        <AppText variant="detail" color="muted">
          {t('catalog.columnsHint')}
        </AppText>
      </Card>
    </Section>
  );
}
