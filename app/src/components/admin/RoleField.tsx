import { roleSchema, type UserInput } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText, FilterChips } from '..';

export function RoleField({ control }: { control: Control<UserInput> }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { value: role, onChange } = useController({ control, name: 'role' }).field;
  return (
    <View style={styles.field}>
      <AppText variant="label">{t('users.role')}</AppText>
      <FilterChips
        label={t('users.role')}
        options={roleSchema.options.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
        value={role}
        onChange={onChange}
      />
      <AppText variant="detail" color="muted">
        {t(`users.roleHints.${role}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
