import Eye from 'lucide-react-native/icons/eye';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '../../components/action-icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { TILE_NUMBERS } from '../../domain/switcher/action-ids';
import { ACTIONS } from '../../services/actions/action-table';
import { KEY_BINDINGS, type KeyBinding } from '../../services/actions/keyboard-shortcuts';
import { KeyCaps } from './KeyCaps';
import { SettingsGroup } from './SettingsGroup';

const BUS_ICONS = { preview: Eye, program: MonitorPlay };
const TILE_KEYS = `${TILE_NUMBERS[0]}–${TILE_NUMBERS.at(-1)}`;

type NamedBinding = KeyBinding & { actionId: keyof typeof ACTION_ICONS };

/** The nine tile actions of each bus are shown as one row instead. */
const NAMED_BINDINGS = KEY_BINDINGS.filter(
  (binding): binding is NamedBinding => binding.actionId in ACTION_ICONS,
);

export function ShortcutsTab(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="accent" message={t('settings.shortcuts.introduction')} />
      <SettingsGroup title={t('settings.shortcuts.tiles')}>
        {(['preview', 'program'] as const).map((bus) => (
          <ListRow
            key={bus}
            icon={BUS_ICONS[bus]}
            title={t(`settings.shortcuts.${bus}Tile`)}
            accessory={
              <KeyCaps shortcut={{ ...ACTIONS[`${bus}Tile1`].shortcut, key: TILE_KEYS }} />
            }
          />
        ))}
      </SettingsGroup>
      <SettingsGroup title={t('settings.shortcuts.actions')}>
        {NAMED_BINDINGS.map(({ actionId, shortcut }) => (
          <ListRow
            key={actionId}
            icon={ACTION_ICONS[actionId]}
            title={ACTIONS[actionId].getLabel()}
            accessory={<KeyCaps shortcut={shortcut} />}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
