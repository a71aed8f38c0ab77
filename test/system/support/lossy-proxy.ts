import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { addCleanup } from './cleanup';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Relays UDP between one client and `serverPort` on loopback, and returns the port to call. */
export async function startLossyProxy(serverPort: number, lossRatio: number) {
  const socket = createSocket({ type: 'udp4', recvBufferSize: 4 * 1024 * 1024 });
  let clientPort = 0;
  let randomState = 1;

  socket.on('message', (message, sender) => {
    clientPort = sender.port === serverPort ? clientPort : sender.port;
    // A Lehmer generator, so that the pattern of losses repeats between runs.
    randomState = (randomState * 48_271) % 2_147_483_647;
    if (randomState / 2_147_483_647 >= lossRatio) {
      socket.send(message, sender.port === serverPort ? clientPort : serverPort, LOOPBACK_ADDRESS);
    }
  });
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  addCleanup(() => once(socket.close(), 'close'));
  return socket.address().port;
}
