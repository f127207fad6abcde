import { updatePhone, usePhone } from '../phoneState';
import { appState } from '../standIns/appState';

const SWITCHES = {
  alerts: 'Notifications allowed',
  exactAlarms: 'Exact alarms allowed',
  battery: 'Battery use unrestricted',
  camera: 'Camera allowed',
  microphone: 'Microphone allowed',
  calendar: 'Calendar allowed',
  geo: 'Maps installed',
  whatsapp: 'WhatsApp installed',
  facetime: 'FaceTime installed',
  freeSpace: 'Disk has free space',
  readableDisk: 'Disk can be read',
};

/** The last is the largest size that iOS offers. */
const FONT_SCALES = [1, 1.3, 2, 3.571];

export const PhoneControls = () => {
  const turnedOff = usePhone('turnedOff');
  const fontScale = usePhone('fontScale');

  const turn = (name, isOn) => {
    const others = turnedOff.filter(other => other !== name);
    updatePhone({ turnedOff: isOn ? others : [...others, name] });
    appState.become('active');
  };

  return (
    <section>
      <h2>Phone</h2>
      {Object.entries(SWITCHES).map(([name, label]) => (
        <label key={name} htmlFor={name}>
          <input
            id={name}
            type="checkbox"
            checked={!turnedOff.includes(name)}
            onChange={({ target }) => turn(name, target.checked)}
          />
          {label}
        </label>
      ))}
      <label htmlFor="fontScale">
        System text size{' '}
        <select
          id="fontScale"
          value={fontScale}
          onChange={({ target }) => updatePhone({ fontScale: Number(target.value) })}
        >
          {FONT_SCALES.map(scale => (
            <option key={scale}>{scale}</option>
          ))}
        </select>
      </label>
    </section>
  );
};
