import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HandOffActions } from '../../actions/HandOffActions';
import { useShowSheet } from '../../context/SheetContext';
import { useAttempt } from '../../hooks/useAttempt';
import { contactShape } from '../../shapes';
import { Button } from '../../widgets';
import { ReviewSheet } from './ReviewSheet';

const ICONS = { call: 'phone', faceTime: 'video', sms: 'message-text', whatsApp: 'whatsapp' };

/** Opens another app, once the person has reviewed the number and any text. */
export const HandOffButton = ({ way, contact, ...buttonProps }) => {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const showSheet = useShowSheet();
  const attempt = useAttempt();

  const handOff = async () => {
    const reviewed = await showSheet(ReviewSheet, { way, contact });
    if (!reviewed) return;
    const request = { kind: way, number: contact.phoneE164, text: reviewed.text };
    await attempt(dispatch(HandOffActions.open(request)), 'app_missing');
  };

  return (
    <Button
      icon={ICONS[way]}
      label={t(`ways.${way}`)}
      about={contact.name}
      onPress={handOff}
      {...buttonProps}
    />
  );
};

HandOffButton.propTypes = {
  way: PropTypes.oneOf(Object.keys(ICONS)).isRequired,
  contact: contactShape.isRequired,
};
