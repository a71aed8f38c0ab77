import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SectionLabel, Text } from '../../../components/Text';
import type { NdiMode } from '../../../domain/engine/ndi-protocol';
import { useTheme } from '../../../theme/theme';

const MODES = ['full', 'hx3'] as const;

interface ModeFieldProps {
  mode: NdiMode;
  canDecode: boolean;
  onChange(mode: NdiMode): void;
}

export function ModeField({ mode, canDecode, onChange }: ModeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      <SectionLabel>{t('ndi.mode')}</SectionLabel>
      <SegmentedControl
        label={t('ndi.mode')}
        options={MODES.map((value) => ({ value, label: t(`ndi.modes.${value}`) }))}
        value={mode}
        onChange={onChange}
      />
      {canDecode ? (
        <Text classes="text-muted">{t(`ndi.modeHints.${mode}`)}</Text>
      ) : (
        <Notice tone="warning" message={t('ndi.cannotReceiveHx3')} />
      )}
    </View>
  );
}
