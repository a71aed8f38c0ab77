import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInputName } from '../../../components/audio/input-names';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { Confirmation } from '../../../components/overlay/Confirmation';
import { FormSheet } from '../../../components/overlay/FormSheet';
import { validateName } from '../../../components/overlay/NameSheet';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { useForm } from '../../../components/overlay/use-form';
import { Text } from '../../../components/Text';
import type { AudioGroup } from '../../../domain/audio/audio-schema';
import { createUniqueName } from '../../../domain/document/fields';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { createId } from '../../../utils/create-id';

interface GroupSheetProps {
  /** Omit it to create a group. */
  group?: AudioGroup;
  /** The channel that a new group starts with. */
  firstChannelIndex?: number;
}

export function GroupSheet({ group, firstChannelIndex }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const { mixer } = useRuntime().services;
  const document = useShow((show) => show);
  const channels = document.audio.channels.filter(({ inputRef }) => inputRef !== null);
  const form = useForm({
    initialValues: {
      name: group?.name ?? createUniqueName(t('mixer.groups.defaultName'), document.audio.groups),
      channelIndices: channels
        .filter(({ index, groupId }) => groupId === group?.id || index === firstChannelIndex)
        .map(({ index }) => index),
    },
    validate: ({ name }) => ({ name: validateName(name) }),
    onSubmit: (values) => mixer.saveGroup({ id: group?.id ?? createId(), ...values }),
  });
  const { channelIndices } = form.values;

  function toggleChannel(index: number): void {
    form.setValues({
      channelIndices: channelIndices.includes(index)
        ? channelIndices.filter((other) => other !== index)
        : [...channelIndices, index],
    });
  }

  function confirmDeletion({ id, name }: AudioGroup): void {
    openOverlay(
      <Confirmation
        title={t('mixer.groups.deleteTitle', { name })}
        message={t('mixer.groups.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          closeOverlay();
          mixer.deleteGroup(id);
        }}
      />,
    );
  }

  return (
    <FormSheet
      title={t(group ? 'mixer.groups.editTitle' : 'mixer.groups.new')}
      form={form}
      submitLabel={t(group ? 'common.save' : 'mixer.groups.create')}
    >
      <Field
        autoFocus={!group}
        returnKeyType="done"
        label={t('common.name')}
        selectTextOnFocus
        value={form.values.name}
        errorMessage={form.errors.name}
        onChangeText={(name) => form.setValues({ name })}
      />
      <View style={tw('gap-1.5')}>
        <Text font="medium" classes="text-muted">
          {t('mixer.channels')}
        </Text>
        <View style={tw('-m-1 flex-row flex-wrap')}>
          {channels.map(({ index, inputRef }) => (
            <View key={index} style={tw('p-1', isPhone && !isLandscape ? 'w-1/2' : 'w-1/3')}>
              <Button
                role="checkbox"
                aria-checked={channelIndices.includes(index)}
                label={t('mixer.numberedName', { index, name: getInputName(document, inputRef) })}
                variant={channelIndices.includes(index) ? 'selected' : 'secondary'}
                onPress={() => toggleChannel(index)}
                classes="grow px-2"
              />
            </View>
          ))}
        </View>
        <Text classes="text-muted">
          {t(channels.length > 0 ? 'mixer.groups.explanation' : 'mixer.groups.noChannels')}
        </Text>
      </View>
      {group && (
        <ListRow
          isDestructive
          icon={Trash}
          title={t('mixer.groups.delete')}
          onPress={() => confirmDeletion(group)}
        />
      )}
    </FormSheet>
  );
}
