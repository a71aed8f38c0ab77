import { splitSenderName } from '../ndi-source';

it.each([
  ['STUDIO-PC (Camera 1)', 'STUDIO-PC', 'Camera 1'],
  ['MAC (Capture (2))', 'MAC', 'Capture (2)'],
  ['Camera', '', 'Camera'],
  ['MAC ( )', '', 'MAC ( )'],
])('splits the sender name %j', (senderName, deviceName, streamName) => {
  expect(splitSenderName(senderName)).toEqual({ deviceName, streamName });
});
