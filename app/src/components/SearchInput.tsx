import { LIMITS } from '@reagentry/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchInputProps {
  /** The accessible name, and the default placeholder. */
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({
  label,
  placeholder = label,
  value,
  onChangeText,
}: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      icon="search-outline"
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={LIMITS.nameLength}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close"
            label={t('actions.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
