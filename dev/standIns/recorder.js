import { Refusal } from '../../src/utilities/Refusal';
import { files } from './files';
import { needPermission } from './permissions';

const openMicrophone = () =>
  navigator.mediaDevices.getUserMedia({ audio: true }).catch(error => {
    throw error.name === 'NotAllowedError' ? new Refusal('microphone_denied') : error;
  });

export const recorder = {
  start: async (path, onProgress) => {
    needPermission('microphone');
    const stream = await openMicrophone();
    const media = new MediaRecorder(stream);
    const audio = new Promise(resolve => {
      media.addEventListener('dataavailable', ({ data }) => resolve(data.bytes()));
    });
    const startedAt = performance.now();
    const timer = setInterval(() => onProgress(performance.now() - startedAt), 250);
    media.start();

    return async () => {
      clearInterval(timer);
      media.stop();
      stream.getTracks().forEach(track => track.stop());
      await files.disk.put(path, await audio);
    };
  },
};
