import type { ClassValue } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { FormScrollView } from '../../../components/FormScrollView';
import { useTheme } from '../../../theme/theme';

interface ScrollingCardProps {
  classes?: ClassValue;
  children: ReactNode;
}

export function ScrollingCard({ classes, children }: ScrollingCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card classes={['overflow-hidden', classes]}>
      <FormScrollView contentContainerStyle={tw('gap-2 p-2')}>{children}</FormScrollView>
    </Card>
  );
}
