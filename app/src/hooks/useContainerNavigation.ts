import { useNavigation } from '@react-navigation/native';
import type { Container } from '@reagentry/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { cacheContainer, findContainerBySerial } from '../services/containers';
import { showErrorNotice, showNotice } from '../stores/noticeStore';
import { useCodeCapture } from './useCodeCapture';

interface ContainerNavigation {
  openContainer: (container: Container) => void;
  /** Opens the container whose label is shown to the camera, without counting or moving it. */
  scanAndOpenContainer: () => void;
  isFindingSerial: boolean;
}

export function useContainerNavigation(): ContainerNavigation {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const { captureCode } = useCodeCapture();
  const serialSearch = useMutation({
    mutationFn: findContainerBySerial,
    onSuccess: (container, serial) => {
      if (container) openContainer(container);
      else showNotice({ tone: 'attention', message: t('search.unassignedSerial', { serial }) });
    },
    onError: showErrorNotice,
  });

  function openContainer(container: Container): void {
    cacheContainer(container);
    navigation.navigate('ContainerDetail', { containerId: container.id });
  }

  async function scanAndOpenContainer(): Promise<void> {
    const scannedCode = await captureCode('serial');
    if (scannedCode) serialSearch.mutate(scannedCode.code);
  }

  return {
    openContainer,
    scanAndOpenContainer: () => void scanAndOpenContainer(),
    isFindingSerial: serialSearch.isPending,
  };
}
