import { isPrivateAddress, rateReceivedLink } from '../camera-link';

it.each(['10.0.0.7', '172.16.0.1', '172.31.9.9', '192.168.1.20', '169.254.3.4', '127.0.0.1'])(
  'treats %s as private',
  (host) => expect(isPrivateAddress(host)).toBe(true),
);

it.each(['203.0.113.5', '172.32.0.1', '10.example.com', '10.0.0.1@example.com', '010.0.0.1', ''])(
  'does not treat "%s" as private',
  (host) => expect(isPrivateAddress(host)).toBe(false),
);

it.each([
  ['good', 0, 0],
  ['fair', 2, 0],
  ['poor', 2, 1],
])('rates a link %s at %d percent loss and %d dropped', (expected, lossPercent, droppedCount) => {
  const stats = {
    bitrateKbps: 4000,
    roundTripMs: 5,
    lossPercent,
    droppedPacketCount: droppedCount,
  };
  expect(rateReceivedLink(stats)).toBe(expected);
});
