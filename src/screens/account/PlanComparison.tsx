import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Monitor from 'lucide-react-native/icons/monitor';
import Stamp from 'lucide-react-native/icons/stamp';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { StatusPill } from '../../components/StatusPill';
import { Text } from '../../components/Text';
import type { Entitlement } from '../../domain/entitlement/gates';
import { useAppStore } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';

const FEATURES = ['inputs', 'resolution', 'watermark'] as const;
const FEATURE_ICONS = {
  free: { inputs: Video, resolution: Monitor, watermark: Stamp },
  pro: { inputs: Video, resolution: Monitor, watermark: BadgeCheck },
};

interface PlanColumnProps {
  plan: Entitlement;
  priceLabel: string;
}

function PlanColumn({ plan, priceLabel }: PlanColumnProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isCurrent = useAppStore('account', ({ entitlement }) => entitlement === plan);
  const isPro = plan === 'pro';
  return (
    <View
      style={tw(
        'flex-1 gap-3 rounded-card border p-3.5',
        isPro ? 'border-accent bg-accent-soft' : 'border-border',
      )}
    >
      <View style={tw('gap-0.5')}>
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
        <View key={feature} style={tw('flex-row gap-2')}>
          <Icon icon={FEATURE_ICONS[plan][feature]} color={isPro ? 'accent' : 'muted'} />
          <Text font={isPro ? 'medium' : 'regular'} classes={['flex-1', !isPro && 'text-muted']}>
            {t(`subscription.features.${plan}.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Free and Pro side by side. */
export function PlanComparison({ proPriceLabel }: { proPriceLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row gap-2.5')}>
      <PlanColumn plan="free" priceLabel={t('subscription.freePrice')} />
      <PlanColumn plan="pro" priceLabel={proPriceLabel} />
    </View>
  );
}
