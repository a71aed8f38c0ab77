import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MasterMeters } from '../../components/audio/Meters';
import { Text } from '../../components/Text';
import { METER_MARKS_DB } from '../../domain/audio/meter-scale';
import { useTheme } from '../../theme/theme';

export function MasterMeter(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('switcher.masterMeter')}
      style={tw('w-10 flex-row justify-end gap-[3px]')}
    >
      <View style={tw('items-end justify-between pt-1')}>
        {METER_MARKS_DB.map((markDb) => (
          <Text
            key={markDb}
            font="mono"
            allowFontScaling={false}
            classes="text-[10px] leading-3 text-muted"
          >
            {String(markDb).replace('-', '−')}
          </Text>
        ))}
      </View>
      <MasterMeters />
    </View>
  );
}
