import { useMemo } from 'react';

import { HandOffActions } from '../../actions/HandOffActions';
import { useLoaded } from '../../hooks/useLoaded';
import { contactShape } from '../../shapes';
import { HandOffButton } from './HandOffButton';

export const HandOffButtons = ({ contact }) => {
  const { phoneE164: number, hasWhatsApp } = contact;
  const probe = useMemo(() => HandOffActions.isAvailable({ kind: 'faceTime', number }), [number]);
  const { value: hasFaceTime } = useLoaded(probe);

  // FaceTime is last, so that no button moves when the probe answers.
  return (
    <>
      <HandOffButton way="call" contact={contact} kind="main" />
      <HandOffButton way="sms" contact={contact} />
      {hasWhatsApp && <HandOffButton way="whatsApp" contact={contact} />}
      {hasFaceTime && <HandOffButton way="faceTime" contact={contact} />}
    </>
  );
};

HandOffButtons.propTypes = {
  contact: contactShape.isRequired,
};
