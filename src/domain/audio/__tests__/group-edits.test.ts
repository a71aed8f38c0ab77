import { createMixedShow } from '../../../../test/audio-factories';
import { deleteGroup, saveGroup } from '../group-edits';

function createGroupedAudio() {
  const { audio } = createMixedShow({ faderDb: -3 }, {}, {});
  saveGroup(audio, { id: 'speech', name: 'Speech', channelIndices: [1, 2] });
  return audio;
}

it('replaces the members of a saved group', () => {
  const audio = createGroupedAudio();
  saveGroup(audio, { id: 'speech', name: 'Speech', channelIndices: [2, 3] });
  expect(audio.channels.slice(0, 3).map(({ groupId }) => groupId)).toEqual([
    null,
    'speech',
    'speech',
  ]);
});

it('keeps the fader of a renamed group', () => {
  const audio = createGroupedAudio();
  audio.groups[0].faderDb = -6;
  saveGroup(audio, { id: 'speech', name: 'Panel', channelIndices: [] });
  expect(audio.groups).toEqual([{ id: 'speech', name: 'Panel', faderDb: -6 }]);
});

it('numbers a name that is taken', () => {
  const audio = createGroupedAudio();
  saveGroup(audio, { id: 'other', name: 'Speech', channelIndices: [] });
  expect(audio.groups[1].name).toBe('Speech 2');
});

it.each([
  [-6, -9],
  [null, null],
])('keeps a channel’s level when its group at %s dB is deleted', (groupDb, expectedDb) => {
  const audio = createGroupedAudio();
  audio.groups[0].faderDb = groupDb;
  deleteGroup(audio, 'speech');
  expect(audio.channels[0]).toMatchObject({ groupId: null, faderDb: expectedDb });
});
