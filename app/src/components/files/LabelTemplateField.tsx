import { labelTemplateSchema } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FilterChips } from '..';
import type { LabelFormControl } from '../../hooks/useLabelForm';
import { SPACING } from '../../theme';

export function LabelTemplateField({ control }: { control: LabelFormControl }): ReactElement {
  const { t } = useTranslation('files');
  const { value: template, onChange } = useController({ control, name: 'template' }).field;
  const options = labelTemplateSchema.options.map((value) => ({
    value,
    label: t(`labels.templates.${value}`),
  }));
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('labels.template')}</AppText>
      <FilterChips
        label={t('labels.template')}
        options={options}
        value={template}
        onChange={onChange}
      />
      <AppText variant="detail" color="muted">
        {t(`labels.templateHints.${template}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
