import type { ClassValue } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../theme/theme';

interface ScrollingCardProps {
  classes?: ClassValue;
  children: ReactNode;
}

export function ScrollingCard({ classes, children }: ScrollingCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card classes={['overflow-hidden', classes]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw('gap-2 p-2')}>
        {children}
      </ScrollView>
    </Card>
  );
}
