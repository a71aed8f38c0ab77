import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore, useShow } from '../../hooks/use-runtime';
import { CONSOLE_FONT_SCALE, Text } from '../Text';

interface DragHintProps {
  hasSelection: boolean;
  /** Replaces the hint. */
  warning?: string;
}

/** Says what a finger on the layout's picture does now. */
export function DragHint({ hasSelection, warning }: DragHintProps): ReactElement {
  const { t } = useTranslation();
  const dragMode = useAppStore('dragMode', (state) => state.dragMode);
  const hasSources = useShow(({ sources }) => sources.length > 0);
  const dragHint = hasSelection ? dragMode : 'select';
  return (
    <Text
      numberOfLines={2}
      maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
      classes={['text-center', warning ? 'text-danger' : 'text-muted']}
    >
      {warning ?? t(`layouts.hints.${hasSources ? dragHint : 'noSources'}`)}
    </Text>
  );
}
