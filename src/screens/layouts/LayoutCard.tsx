import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { LayoutPicture } from '../../components/layout/LayoutPicture';
import { useLayoutActions } from '../../components/layout/use-layout-actions';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Layout } from '../../domain/layout/layout-schema';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';

/** On a phone, the name needs the width, so only the menu moves the layout. */
export function LayoutCard({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { moveLayout } = useRuntime().services.layouts;
  const { editLayout, openLayoutMenu } = useLayoutActions();
  const { id, name, layers, is3d } = layout;
  const isFirst = useShow(({ layouts }) => layouts[0]?.id === id);
  const isLast = useShow(({ layouts }) => layouts.at(-1)?.id === id);

  return (
    <Card classes="grow gap-2 p-2">
      <Touchable aria-label={t('layouts.editNamed', { name })} onPress={() => editLayout(layout)}>
        <LayoutPicture layout={layout} />
      </Touchable>
      <View style={tw('flex-row items-center pl-2')}>
        <View style={tw('flex-1')}>
          <Text font="semibold" numberOfLines={2} classes="text-base">
            {name}
          </Text>
          <Text numberOfLines={1} classes="text-muted">
            {t(is3d ? 'layouts.layerCount3d' : 'layouts.layerCount', { count: layers.length })}
          </Text>
        </View>
        {!isPhone && !isFirst && (
          <IconButton
            icon={ArrowLeft}
            label={t('layouts.moveNamedEarlier', { name })}
            onPress={() => moveLayout(id, -1)}
          />
        )}
        {!isPhone && !isLast && (
          <IconButton
            icon={ArrowRight}
            label={t('layouts.moveNamedLater', { name })}
            onPress={() => moveLayout(id, 1)}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('common.moreFor', { name })}
          onPress={() => openLayoutMenu(layout)}
        />
      </View>
    </Card>
  );
}
