import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components';
import { CameraFrame } from '../components/scanning/CameraFrame';
import { CameraHeader } from '../components/scanning/CameraHeader';
import { useCodeRequest } from '../hooks/useCodeRequest';
import type { ScreenProps } from '../navigation/routes';

export function CodeCaptureScreen({ navigation }: ScreenProps<'CodeCapture'>): ReactElement {
  const { t } = useTranslation(['scanning', 'common']);
  const { kind, isContinuous, capturedCount, hasSeenOtherKind, readFilter, handleCode } =
    useCodeRequest();

  return (
    <CameraFrame
      readFilter={readFilter}
      acceptedKind={kind}
      hint={t(`capture.${kind}.hint`)}
      onOtherKindRead={handleCode}
      onTypedCode={handleCode}
      header={
        <CameraHeader
          title={t(`capture.${kind}.title`)}
          subtitle={isContinuous ? t('capture.count', { count: capturedCount }) : undefined}
          closeAction={{
            label: t(isContinuous ? 'common:actions.done' : 'common:actions.cancel'),
            onPress: navigation.goBack,
          }}
        />
      }
    >
      {hasSeenOtherKind && <Banner tone="attention" message={t(`capture.${kind}.otherKind`)} />}
    </CameraFrame>
  );
}
