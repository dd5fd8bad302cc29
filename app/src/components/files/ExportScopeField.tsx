import { exportScopeTypeSchema, type Session } from '@reagentry/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Banner, FilterChips, RowCard } from '..';
import type { ExportScope } from '../../hooks/useExportForm';
import { useLocationPicker } from '../../hooks/useLocationPicker';
import { SPACING } from '../../theme';
import { formatRecentTime } from '../../utils/dates';
import { formatLocationPath } from '../../utils/text';
import { LEVEL_ICONS } from '../locations/levelIcons';
import { SessionPickerSheet } from './SessionPickerSheet';

interface ExportScopeFieldProps {
  scope: ExportScope;
  isMissing: boolean;
  onChange: (scope: ExportScope) => void;
}

export function ExportScopeField({
  scope,
  isMissing,
  onChange,
}: ExportScopeFieldProps): ReactElement {
  const { t } = useTranslation('files');
  const { pickLocation } = useLocationPicker();
  const [isPickingSession, setIsPickingSession] = useState(false);
  const { type, target } = scope;
  const isSession = target !== null && 'location' in target;
  const location = isSession ? target.location : target;
  const prompt = t(`export.choose.${type}`);

  async function pickTarget(): Promise<void> {
    if (type === 'session') return setIsPickingSession(true);
    const pickedLocation = await pickLocation({ title: prompt, levels: [type] });
    if (pickedLocation) onChange({ type, target: pickedLocation });
  }

  function pickSession(session: Session): void {
    setIsPickingSession(false);
    onChange({ type, target: session });
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{t('export.scope')}</AppText>
      <FilterChips
        label={t('export.scope')}
        options={exportScopeTypeSchema.options.map((value) => ({
          value,
          label: t(`export.scopeTypes.${value}`),
        }))}
        value={type}
        onChange={(newType) =>
          onChange({ type: newType, target: newType === type ? target : null })
        }
      />
      <RowCard
        icon={type === 'session' ? 'clipboard-outline' : LEVEL_ICONS[type]}
        title={location?.name ?? prompt}
        subtitle={formatLocationPath(location?.path.slice(0, -1) ?? [])}
        onPress={pickTarget}
      >
        {isSession && (
          <AppText variant="detail" color="muted">
            {t('export.sessionStarted', { time: formatRecentTime(target.startedAt) })}
          </AppText>
        )}
      </RowCard>
      {isMissing && <Banner tone="danger" message={t('export.scopeRequired')} />}
      {isPickingSession && (
        <SessionPickerSheet onPick={pickSession} onClose={() => setIsPickingSession(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
