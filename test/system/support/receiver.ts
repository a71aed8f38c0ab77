import { addCleanup, createTemporaryDirectory } from './cleanup';
import { startMediaMtx, type ReceiverOptions } from './mediamtx';

export type Receiver = Awaited<ReturnType<typeof startMediaMtx>>;

/** Starts a receiver of RTMP, RTMPS and SRT that lasts until the end of the current test. */
export async function startReceiver(options: ReceiverOptions = {}): Promise<Receiver> {
  const receiver = await startMediaMtx(createTemporaryDirectory(), options);
  addCleanup(receiver.kill);
  return receiver;
}
