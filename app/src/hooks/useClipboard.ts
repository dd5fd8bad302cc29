import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../stores/noticeStore';

export function useClipboard(): { copyText: (text: string) => Promise<void> } {
  const { t } = useTranslation();

  async function copyText(text: string): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    if (isCopied) showNotice({ tone: 'success', message: t('code.copied') });
    else showNotice({ tone: 'danger', message: t('code.copyFailed') });
  }

  return { copyText };
}
