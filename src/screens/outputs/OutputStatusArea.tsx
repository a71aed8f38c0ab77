import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useOutputCondition } from '../../components/outputs/use-output-condition';
import { useRetryCountdown } from '../../components/outputs/use-retry-countdown';
import { CONSOLE_FONT_SCALE } from '../../components/Text';
import { MaxFontScaleContext } from '../../components/text-system';
import { isStreamOutput, type Output } from '../../domain/output/output-schema';
import { useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { useOpenEditor } from './output-editors';
import { OutputHealthView } from './OutputHealthView';

interface OutputMessageProps {
  output: Output;
  message: string;
}

/** The cause of a refusal, drop or error, with the next step. */
function FaultNotice({ output, message }: OutputMessageProps): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const openEditor = useOpenEditor();
  const { status, unavailableReason } = useOutputCondition(output);
  const seconds = useRetryCountdown(status.state === 'reconnecting' ? status.retryAtMs : null);

  const isReconnecting = status.state === 'reconnecting';
  const action = isReconnecting
    ? { label: t('outputs.retryNow'), onPress: () => outputs.retryOutput(output.id) }
    : { label: t('common.edit'), onPress: () => openEditor(output) };
  const hasAction = isStreamOutput(output) && !unavailableReason;
  return (
    <Notice
      tone={isReconnecting ? 'warning' : 'danger'}
      message={seconds === null ? message : t('outputs.retryMessage', { message, seconds })}
      classes={['grow', hasAction && 'pr-0']}
      action={hasAction && <Button {...action} classes="shrink-0 bg-transparent px-3" />}
    />
  );
}

/**
 * An output's statistics, or a message in their place. A message never changes the area's height,
 * because that would move the Start and Stop buttons below it.
 */
export function OutputStatusArea({ output }: { output: Output }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { message, unavailableReason } = useOutputCondition(output);

  function renderNotice(): ReactElement | null {
    if (message) {
      return <FaultNotice output={output} message={message} />;
    }
    if (!unavailableReason) {
      return null;
    }
    return isStreamOutput(output) ? (
      <Notice tone="warning" message={t('outputs.offlineNotice')} classes="grow" />
    ) : (
      <Notice tone="accent" message={unavailableReason} classes="grow" />
    );
  }

  const notice = renderNotice();
  return (
    // Larger statistics would wrap as their values grow.
    <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
      <View>
        <View aria-hidden={notice !== null} style={tw(notice !== null && 'opacity-0')}>
          <OutputHealthView output={output} />
        </View>
        {notice && (
          <ScrollView
            nestedScrollEnabled
            style={tw('absolute inset-0 rounded-control')}
            contentContainerStyle={tw('grow')}
          >
            {notice}
          </ScrollView>
        )}
      </View>
    </MaxFontScaleContext>
  );
}
