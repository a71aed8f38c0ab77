import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionLabel, Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

interface SettingsGroupProps {
  title: string;
  footnote?: string;
  /** Rows, which get a line between them. */
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('gap-2')}>
      <View style={tw('px-4')}>
        <SectionLabel>{title}</SectionLabel>
      </View>
      <Card classes="px-4">
        {Children.toArray(children).map((row, index) => (
          <View key={index} style={tw('py-2', index > 0 && 'border-t border-border')}>
            {row}
          </View>
        ))}
      </Card>
      {footnote && <Text classes="px-4 text-muted">{footnote}</Text>}
    </View>
  );
}
