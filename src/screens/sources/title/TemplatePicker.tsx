import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TITLE_TEMPLATES, type TitleTemplate } from '../../../domain/title/title-schema';
import { useTheme } from '../../../theme/theme';
import { TitlePreview } from './TitlePreview';

interface TemplatePickerProps {
  value: TitleTemplate;
  color: string;
  onChange(template: TitleTemplate): void;
}

export function TemplatePicker({ value, color, onChange }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('graphics.title.template')} style={tw('flex-row gap-1')}>
      {TITLE_TEMPLATES.map((template) => {
        const { name, heading, subheading } = t(`graphics.title.templates.${template}`, {
          returnObjects: true,
        });
        const isSelected = template === value;
        return (
          <Touchable
            key={template}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(template)}
            classes="flex-1 gap-1"
          >
            <View
              style={tw(
                'rounded-[14px] border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <TitlePreview {...{ template, heading, subheading, color }} />
            </View>
            <Text
              font="medium"
              classes={['text-center text-xs', isSelected ? 'text-accent' : 'text-muted']}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
