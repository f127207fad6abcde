import { usePhone } from '../phoneState';

export const HandOffLog = () => (
  <section>
    <h2>Hand-offs to other apps</h2>
    <p style={{ whiteSpace: 'pre-line' }}>{usePhone('handOffs').join('\n') || 'None yet.'}</p>
  </section>
);
