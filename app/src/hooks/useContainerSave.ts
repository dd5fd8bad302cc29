import { useNavigation } from '@react-navigation/native';
import { containerSchema, parseSerial } from '@reagentry/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { fetchApi } from '../services/api';
import { invalidateResources } from '../services/invalidateResources';
import type { ContainerFormValues } from '../services/product/containerForm';
import { buildProductReference } from '../services/product/matchSelection';
import { saveNewContainer } from '../services/scanQueue/newContainer';
import type { ConflictResult } from '../services/scanQueue/queuedScan';
import { dismissNotice, showErrorNotice, showNotice } from '../stores/noticeStore';
import { useCodeCapture } from './useCodeCapture';
import type { ContainerForm } from './useContainerForm';
import { useIsAdmin } from './useCurrentUser';
import { useDiscardGuard, type DiscardPrompt } from './useDiscardGuard';
import { useScanQueue } from './useScanQueue';

export interface SavedContainer {
  name: string;
  serial: string;
  /** Undefined while the container is only in this phone's queue. */
  containerId?: string;
}

export type SaveFailure = (ConflictResult | { outcome: 'not_stored' }) & { serial: string };

interface ContainerSave {
  savedContainers: SavedContainer[];
  failure: SaveFailure | null;
  discardPrompt: DiscardPrompt;
  clearFailure: () => void;
  saveAndClose: () => void;
  saveAndContinue: () => void;
  /** Opens the camera, and saves one more container for each serial label shown to it. */
  saveScannedLabels: () => void;
  closeForm: () => void;
}

export function useContainerSave(
  sessionId: string,
  containerForm: ContainerForm,
  replacesScanId?: string,
): ContainerSave {
  const { t } = useTranslation('product');
  const navigation = useNavigation();
  const queue = useScanQueue();
  const initialApproval = useIsAdmin() ? 'approved' : 'pending';
  const { captureCodes } = useCodeCapture();
  const { form, currentMatch } = containerForm;
  const { discardPrompt, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const [savedContainers, setSavedContainers] = useState<SavedContainer[]>([]);
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  const serialText = useWatch({ control: form.control, name: 'serial' });

  // The previous container's toast would cover part of this form.
  useEffect(dismissNotice, []);

  /** Returns the saved container, or null after setting `failure`. */
  async function saveContainer({
    serial,
    lot,
    expiry,
    ...product
  }: ContainerFormValues): Promise<SavedContainer | null> {
    setFailure(null);
    const approval =
      currentMatch?.from === 'organization' ? currentMatch.approval : initialApproval;
    const { outcome, ...details } = await saveNewContainer(queue, {
      ...buildProductReference(product, containerForm),
      sessionId,
      serial,
      lot,
      expiry,
      preview: { productName: product.name, size: product.size, approval },
      replacesScanId,
    }).catch(() => ({ outcome: 'not_stored' as const }));

    if (outcome !== 'counted' && outcome !== 'already_counted' && outcome !== 'queued') {
      setFailure({ ...details, outcome, serial });
      return null;
    }
    const containerId = 'containerId' in details ? details.containerId : undefined;
    const container = { name: product.name, serial, containerId };
    setSavedContainers((containers) => [...containers, container]);
    void invalidateResources('products', 'containers');
    return container;
  }

  async function openSds(containerId: string): Promise<void> {
    const { productId } = await fetchApi({ path: `/containers/${containerId}` }, containerSchema);
    navigation.navigate('SdsViewer', { productId });
  }

  function showSavedNotice({ name, serial, containerId }: SavedContainer): void {
    if (!containerId) {
      showNotice({ tone: 'attention', message: t('save.queued', { name, serial }) });
      return;
    }
    showNotice({
      tone: 'success',
      message: t('save.added', { name, serial }),
      action: {
        label: t('save.viewSds'),
        onPress: () => void openSds(containerId).catch(showErrorNotice),
      },
    });
  }

  return {
    savedContainers,
    failure: failure?.serial === parseSerial(serialText) ? failure : null,
    discardPrompt,
    clearFailure: () => setFailure(null),
    saveAndClose: form.handleSubmit(async (values) => {
      const container = await saveContainer(values);
      if (!container) return;
      showSavedNotice(container);
      allowLeaving();
      // The user may have left while the server was answering.
      if (navigation.isFocused()) navigation.goBack();
    }),
    saveAndContinue: form.handleSubmit(async (values) => {
      Keyboard.dismiss();
      if (await saveContainer(values)) containerForm.startNextContainer();
    }),
    saveScannedLabels: form.handleSubmit(async (values) => {
      const savedSerials = new Set(savedContainers.map(({ serial }) => serial));
      await captureCodes('serial', async ({ code: serial }) => {
        if (savedSerials.has(serial)) {
          showNotice({ message: t('save.alreadyCounted') });
          return true;
        }
        if (!(await saveContainer({ ...values, serial }))) {
          containerForm.enterText('serial', serial);
          return false;
        }
        savedSerials.add(serial);
        containerForm.startNextContainer();
        showNotice({
          tone: 'success',
          message: t('save.addedInCase', { serial }),
        });
        return true;
      });
      dismissNotice();
    }),
    closeForm: () => {
      const lastContainer = savedContainers.at(-1);
      if (lastContainer && !form.formState.isDirty) showSavedNotice(lastContainer);
      navigation.goBack();
    },
  };
}
