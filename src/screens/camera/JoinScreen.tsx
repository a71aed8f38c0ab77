import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Card } from '../../components/Card';
import { CodeInput } from '../../components/CodeInput';
import { HomePage, useHomeContentStyle } from '../../components/HomePage';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { LocalNetworkNotice } from '../../components/LocalNetworkNotice';
import { Notice } from '../../components/Notice';
import { NameSheet } from '../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { SectionLabel } from '../../components/Text';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { JoinSteps } from './JoinSteps';
import { PairingProgress } from './PairingProgress';
import { Scanner } from './Scanner';
import { useCameraName } from './use-camera-name';

function CodeCard(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { platform, services, stores } = useRuntime();
  const failure = useAppStore('cameraMode', (state) => state.failure);
  const isPairing = useAppStore('cameraMode', ({ pairingStep }) => pairingStep !== null);
  const [code, setCode] = useState('');

  // An attempt that has ended leaves the boxes ready for the next one.
  useEffect(() => {
    if (!isPairing) {
      setCode('');
    }
  }, [isPairing]);

  function changeCode(nextCode: string): void {
    if (!isPairing) {
      stores.cameraMode.setState({ failure: null });
      setCode(nextCode);
    }
  }

  function joinSession(completeCode: string): void {
    Keyboard.dismiss();
    void services.cameraMode.joinSession({ code: completeCode, serverUrl: platform.apiUrl });
  }

  return (
    <Card classes="p-4">
      <View style={tw('gap-3')}>
        <SectionLabel>{t('camera.join.typeCode')}</SectionLabel>
        <CodeInput
          label={t('camera.join.code')}
          value={code}
          errorMessage={failure === 'invalidCode' ? t('camera.failures.invalidCode') : undefined}
          onChange={changeCode}
          onComplete={joinSession}
        />
        {failure && failure !== 'invalidCode' && (
          <Notice tone="warning" message={t(`camera.failures.${failure}`)} />
        )}
      </View>
    </Card>
  );
}

function NameCard(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime().stores;
  const openOverlay = useOpenOverlay();
  const name = useCameraName();
  const nameSheet = (
    <NameSheet
      title={t('camera.join.cameraName')}
      submitLabel={t('common.save')}
      initialName={name}
      onSubmit={(cameraName) => preferences.setState({ cameraName })}
    />
  );
  return (
    <Card classes="px-4 py-2">
      <ListRow
        icon={Smartphone}
        title={t('camera.join.cameraName')}
        subtitle={name}
        accessory={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => openOverlay(nameSheet)}
      />
    </Card>
  );
}

/** The Camera tab. Once the operator accepts this device, `CameraScreen` covers it. */
export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const contentStyle = useHomeContentStyle();
  const scrollRef = useRef<ScrollView>(null);
  const pairingStep = useAppStore('cameraMode', (state) => state.pairingStep);

  // The code boxes are below the scanner, where the keyboard would cover them.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <HomePage icon={Camera} title={t('camera.join.title')} subtitle={t('camera.join.subtitle')}>
      <KeyboardAvoidingView behavior="padding" style={tw('flex-1')}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, tw('gap-4 pt-1', isLandscape && 'flex-row')]}
        >
          <View
            style={tw(
              'grow overflow-hidden rounded-bar bg-viewfinder',
              isLandscape ? 'flex-1' : 'min-h-60',
              !isPhone && isLandscape && 'mb-4',
            )}
          >
            {pairingStep ? <PairingProgress step={pairingStep} /> : <Scanner />}
          </View>
          <View style={tw(isPhone && isLandscape ? 'gap-2' : 'gap-4', isLandscape && 'w-96')}>
            <LocalNetworkNotice />
            <CodeCard />
            <NameCard />
            {!isPhone && <JoinSteps />}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </HomePage>
  );
}
