import account from './locales/en/account.json';
import backup from './locales/en/backup.json';
import camera from './locales/en/camera.json';
import common from './locales/en/common.json';
import documents from './locales/en/documents.json';
import errors from './locales/en/errors.json';
import graphics from './locales/en/graphics.json';
import layouts from './locales/en/layouts.json';
import lock from './locales/en/lock.json';
import mixer from './locales/en/mixer.json';
import ndi from './locales/en/ndi.json';
import outputs from './locales/en/outputs.json';
import phones from './locales/en/phones.json';
import settings from './locales/en/settings.json';
import show from './locales/en/show.json';
import sources from './locales/en/sources.json';
import subscription from './locales/en/subscription.json';
import switcher from './locales/en/switcher.json';

export const resources = {
  en: {
    translation: {
      account,
      backup,
      camera,
      common,
      documents,
      errors,
      graphics,
      layouts,
      lock,
      mixer,
      ndi,
      outputs,
      phones,
      settings,
      show,
      sources,
      subscription,
      switcher,
    },
  },
};
