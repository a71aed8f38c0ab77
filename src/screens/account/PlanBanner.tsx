import { format } from 'date-fns/format';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAppStore } from '../../hooks/use-runtime';
import { SWATCHES } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** The current plan, as a membership card. */
export function PlanBanner(): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const entitlement = useAppStore('account', (state) => state.entitlement);
  const expiresAt = useAppStore('account', (state) => state.cachedEntitlement?.expiresAt);
  const isPro = entitlement === 'pro';

  return (
    <View style={tw('flex-row items-center overflow-hidden rounded-control')}>
      <Gradient colors={[SWATCHES.navy, colors.accent]} angleDegrees={110} />
      <View style={tw('flex-1 gap-1 py-6 pl-5')}>
        <Text role="heading" font="semibold" classes="text-xl tracking-tight text-on-fill">
          {t(`account.plan.${entitlement}`)}
        </Text>
        <Text classes="text-on-fill">
          {isPro && expiresAt
            ? t('account.plan.paidUntil', { date: format(expiresAt, 'd MMMM yyyy') })
            : t(`account.plan.${entitlement}Message`)}
        </Text>
      </View>
      <View style={tw('px-5')}>
        <Icon icon={isPro ? BadgeCheck : Clapperboard} color="on-fill" size={40} />
      </View>
    </View>
  );
}
