import { NativeModules } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';

import { player } from './player';
import { recorder } from './recorder';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: jest.fn() },
}));

const { Sound: native, RNPermissions: permissions } = NativeModules;

const listenerOf = add => add.mock.lastCall[0];

beforeEach(() => {
  NitroModules.createHybridObject.mockReturnValue(native);
  permissions.request.mockResolvedValue('granted');
});

describe('the recorder', () => {
  it('records to a bare path until it is stopped', async () => {
    const stop = await recorder.start('/cache/a.m4a', jest.fn());

    await stop();

    expect(native.startRecorder.mock.lastCall[0]).toBe('/cache/a.m4a');
    expect(native.stopRecorder).toHaveBeenCalled();
  });

  it('reports its position in milliseconds', async () => {
    const onProgress = jest.fn();
    await recorder.start('/cache/a.m4a', onProgress);

    listenerOf(native.addRecordBackListener)({ currentPosition: 1500 });

    expect(onProgress).toHaveBeenCalledWith(1500);
  });

  it.each(['denied', 'blocked'])('does not start when the microphone is %s', async answer => {
    permissions.request.mockResolvedValue(answer);

    await expect(recorder.start('/cache/a.m4a', jest.fn())).rejects.toThrow('microphone_denied');
  });
});

describe('the player', () => {
  const play = async (from = 0) => {
    const onStop = jest.fn();
    await player.play('/documents/a.m4a', { from, onProgress: jest.fn(), onStop });
    return onStop;
  };

  it('starts from where it is told to', async () => {
    await play(4000);

    expect(native.seekToPlayer).toHaveBeenCalledWith(4000);
  });

  it('says when it reaches the end', async () => {
    const onStop = await play();

    listenerOf(native.addPlaybackEndListener)();

    expect(onStop).toHaveBeenCalledWith({ reachedEnd: true });
  });

  it('stops one note when another starts', async () => {
    const onStop = await play();

    await play();

    expect(onStop).toHaveBeenCalledWith({ reachedEnd: false });
  });
});
