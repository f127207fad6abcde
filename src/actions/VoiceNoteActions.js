import { attachmentPath, foldersOf } from '../database/folders';
import { VOICE_NOTE_SECONDS } from '../rules/appointments';
import { withChanges } from '../rules/lists';
import { selectRegion } from '../selectors/profile';
import { newId } from '../utilities/newId';
import { Refusal } from '../utilities/Refusal';
import { AppointmentActions } from './AppointmentActions';
import { FileActions } from './FileActions';

/**
 * The recorder reports several times a second, so this long a gap means that a call has stopped it.
 * That is on iOS: Android goes on recording silence until the app is left.
 */
const STALL = 3000;

/**
 * Records until `untilStopped` resolves, five minutes pass or something interrupts it. In every
 * case the audio is kept, and the promise resolves to its attachment, in a list.
 */
const record =
  ({ onSeconds, untilStopped }) =>
  async (dispatch, getState, { device: { recorder, files, appState, display } }) => {
    const { work } = foldersOf(files);
    await files.makeFolder(work);
    const path = `${work}/${newId()}.m4a`;
    let seconds = 0;
    let stallTimer;
    let end;
    const ended = new Promise(resolve => {
      end = resolve;
    });

    const stop = await recorder.start(path, milliseconds => {
      seconds = Math.min(Math.floor(milliseconds / 1000), VOICE_NOTE_SECONDS);
      onSeconds(seconds);
      clearTimeout(stallTimer);
      stallTimer = setTimeout(end, seconds === VOICE_NOTE_SECONDS ? 0 : STALL);
    });
    const releases = [display.keepAwake(), appState.on('background', end)];
    await Promise.race([ended, untilStopped(ended)]);
    releases.forEach(release => release());

    await stop().catch(async error => {
      await files.remove(path);
      throw error;
    });
    return dispatch(FileActions.keep([path], { kind: 'audio', durationSec: Math.max(seconds, 1) }));
  };

/** The Spanish that this phone can recognise with no network, or null. */
const findLocale =
  () =>
  async (dispatch, getState, { device: { transcriber } }) => {
    const [first, second] =
      selectRegion(getState()) === 'ES' ? ['es-ES', 'es-US'] : ['es-US', 'es-ES'];
    if (await transcriber.isAvailable(first)) return first;
    return (await transcriber.isAvailable(second)) ? second : null;
  };

const transcribe =
  (appointmentId, { id, file }, locale) =>
  async (dispatch, getState, { device: { transcriber, files } }) => {
    const transcript = (await transcriber.transcribe(attachmentPath(files, file), locale)).trim();
    if (transcript === '') throw new Refusal('nothing_heard');
    await dispatch(
      AppointmentActions.update(appointmentId, ({ attachments }) => ({
        attachments: withChanges(attachments, id, { transcript }),
      }))
    );
  };

export const VoiceNoteActions = { record, findLocale, transcribe };
