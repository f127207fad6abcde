import { AlertControls } from './AlertControls';
import { ClockControls } from './ClockControls';
import { HandOffLog } from './HandOffLog';
import { PhoneControls } from './PhoneControls';
import { RecordControls } from './RecordControls';

export const Controls = () => (
  <>
    <p>Preview controls. They stand in for the phone and are not part of the app.</p>
    <RecordControls />
    <ClockControls />
    <PhoneControls />
    <HandOffLog />
    <AlertControls />
  </>
);
