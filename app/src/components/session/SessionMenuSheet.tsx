import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Sheet } from '..';

const MENU_ITEMS = [
  { routeName: 'Export', textKey: 'export', icon: 'mail-outline' },
  { routeName: 'Labels', textKey: 'labels', icon: 'qr-code-outline' },
  { routeName: 'SessionHistory', textKey: 'history', icon: 'time-outline' },
] as const;

interface SessionMenuSheetProps {
  isOpen: boolean;
  onSelect: (routeName: (typeof MENU_ITEMS)[number]['routeName']) => void;
  onClose: () => void;
}

export function SessionMenuSheet({
  isOpen,
  onSelect,
  onClose,
}: SessionMenuSheetProps): ReactElement {
  const { t } = useTranslation('session');
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      {MENU_ITEMS.map(({ routeName, textKey, icon }) => (
        <RowCard
          key={routeName}
          icon={icon}
          title={t(`actions.${textKey}`)}
          subtitle={t(`actions.${textKey}Hint`)}
          onPress={() => {
            onClose();
            onSelect(routeName);
          }}
        />
      ))}
    </Sheet>
  );
}
