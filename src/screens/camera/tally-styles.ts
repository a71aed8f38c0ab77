import type { Tally } from '../../domain/switcher/tally';
import type { ColorName } from '../../theme/colors';

export type DisplayedTally = Tally | 'offline';

interface TallyStyle {
  border: string;
  pill: string;
  color: ColorName;
}

export const TALLY_STYLES: Record<DisplayedTally, TallyStyle> = {
  program: { border: 'border-program', pill: 'bg-program-fill', color: 'on-fill' },
  preview: { border: 'border-preview', pill: 'bg-preview', color: 'on-key' },
  idle: { border: 'border-transparent', pill: 'bg-control', color: 'on-fill' },
  offline: { border: 'border-caution', pill: 'bg-caution', color: 'on-key' },
};
