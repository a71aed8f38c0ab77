import type { OutputKind } from '../../../domain/output/output-schema';
import type { ServiceContext } from '../../service-context';
import type { RecordingService } from '../recording-service';
import { createHdmiDriver } from './hdmi-driver';
import { createNdiDriver } from './ndi-driver';
import type { OutputDriver } from './output-driver';
import { createRecordDriver } from './record-driver';
import { createStreamDriver } from './stream-driver';

export type OutputDrivers = Record<OutputKind, OutputDriver>;

export function createDrivers(
  context: ServiceContext,
  recordings: RecordingService,
): OutputDrivers {
  const streamDriver = createStreamDriver(context);
  return {
    rtmp: streamDriver,
    srt: streamDriver,
    record: createRecordDriver(context, recordings),
    ndi: createNdiDriver(context),
    hdmi: createHdmiDriver(context),
  };
}
