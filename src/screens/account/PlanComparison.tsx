import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Monitor from 'lucide-react-native/icons/monitor';
import Stamp from 'lucide-react-native/icons/stamp';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { useFontScale } from '../../components/text-system';
import type { Entitlement } from '../../domain/entitlement/gates';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';

const FEATURES = ['inputs', 'resolution', 'watermark'] as const;
const FEATURE_ICONS = {
  free: { inputs: Video, resolution: Monitor, watermark: Stamp },
  pro: { inputs: Video, resolution: Monitor, watermark: BadgeCheck },
};

interface PlanColumnProps {
  plan: Entitlement;
  priceLabel: string;
  isStacked: boolean;
}

function PlanColumn({ plan, priceLabel, isStacked }: PlanColumnProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isCurrent = useAppStore('account', ({ entitlement }) => entitlement === plan);
  const isPro = plan === 'pro';
  return (
    <View
      style={tw(
        'gap-3 rounded-card border p-3',
        !isStacked && 'flex-1',
        isPro ? 'border-accent bg-accent-soft' : 'border-border',
      )}
    >
      <View style={tw('grow gap-0.5')}>
        <View style={tw('flex-row flex-wrap items-center justify-between gap-1')}>
          <Text font="semibold" classes="text-lg">
            {t(`subscription.${plan}`)}
          </Text>
          {isCurrent && (
            <StatusPill
              tone={isPro ? 'success' : 'neutral'}
              label={t('subscription.currentPlan')}
            />
          )}
        </View>
        <Text font={isPro ? 'semibold' : 'medium'} classes={['text-base', !isPro && 'text-muted']}>
          {priceLabel}
        </Text>
      </View>
      {FEATURES.map((feature) => (
        <View key={feature} style={tw('flex-row items-center gap-2')}>
          <Icon icon={FEATURE_ICONS[plan][feature]} color={isPro ? 'accent' : 'muted'} />
          <Text font={isPro ? 'medium' : 'regular'} classes={['flex-1', !isPro && 'text-muted']}>
            {t(`subscription.features.${plan}.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Free and Pro side by side, or stacked if large text leaves no room for that. */
export function PlanComparison({ proPriceLabel }: { proPriceLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const isStacked = useFontScale() > CONSOLE_FONT_SCALE && isPhone;
  return (
    <View style={tw('gap-2.5', !isStacked && 'flex-row')}>
      <PlanColumn plan="free" isStacked={isStacked} priceLabel={t('subscription.freePrice')} />
      <PlanColumn plan="pro" isStacked={isStacked} priceLabel={proPriceLabel} />
    </View>
  );
}
