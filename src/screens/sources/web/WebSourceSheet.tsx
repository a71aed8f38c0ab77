import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, VERBATIM_INPUT } from '../../../components/Field';
import { FormSheet } from '../../../components/overlay/FormSheet';
import { useForm } from '../../../components/overlay/use-form';
import { fitName } from '../../../domain/document/fields';
import type { SourceOfKind } from '../../../domain/source/source-schema';
import { getSiteName, parseWebAddress } from '../../../domain/source/web-address';
import { useRuntime } from '../../../hooks/use-runtime';
import { createId } from '../../../utils/create-id';

interface WebSourceSheetProps {
  /** The page to edit. Without it the sheet adds one. */
  source?: SourceOfKind<'web'>;
}

export function WebSourceSheet({ source }: WebSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sources } = useRuntime().services;

  /** A page is named after its site until the operator renames it. */
  function savePage(url: string): void {
    const name = fitName(getSiteName(url));
    if (source) {
      const isRenamed = source.name !== fitName(getSiteName(source.url));
      sources.updateSource(source, { url, name: isRenamed ? source.name : name });
    } else {
      sources.addSource({ id: createId(), kind: 'web', name, url });
    }
  }

  const form = useForm({
    initialValues: { address: source?.url ?? '' },
    validate({ address }) {
      const result = parseWebAddress(address);
      return 'url' in result
        ? {}
        : { address: t(`graphics.web.addressErrors.${result.errorCode}`) };
    },
    onSubmit({ address }) {
      const result = parseWebAddress(address);
      if ('url' in result) {
        savePage(result.url);
      }
    },
  });

  return (
    <FormSheet
      title={t('sources.kinds.web')}
      form={form}
      submitLabel={t(source ? 'common.save' : 'common.add')}
    >
      <Field
        {...VERBATIM_INPUT}
        autoFocus
        inputMode="url"
        returnKeyType="done"
        label={t('graphics.web.address')}
        placeholder={t('graphics.web.addressPlaceholder')}
        hint={t('graphics.web.addressHint')}
        value={form.values.address}
        errorMessage={form.errors.address}
        onChangeText={(address) => form.setValues({ address })}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
