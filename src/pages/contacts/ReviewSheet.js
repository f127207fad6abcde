import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { parseNotes } from '../../rules/fields';
import { selectProfile } from '../../selectors/profile';
import { contactShape } from '../../shapes';
import { Button, Labelled, Sheet, TextBox } from '../../widgets';
import { PhoneSummary } from './PhoneSummary';

export const ReviewSheet = ({ way, contact, onClose }) => {
  const { t } = useTranslation('contacts');
  const { fullName } = useSelector(selectProfile);
  const [text, setText] = useState(t('review.greeting', { sender: fullName }));
  const isWritten = ['sms', 'whatsApp'].includes(way);
  const { error } = parseNotes(text);

  return (
    <Sheet title={t(`review.${way}`, { name: contact.name })} onClose={onClose}>
      <PhoneSummary phone={contact} />
      {isWritten && (
        <Labelled label={t('review.text')} error={error && t(`errors:${error}`)}>
          <TextBox kind="notes" label={t('review.text')} value={text} onChangeText={setText} />
        </Labelled>
      )}
      <Button
        kind="main"
        label={isWritten ? t('review.send') : t('ways.call')}
        onPress={() => !error && onClose({ text })}
      />
    </Sheet>
  );
};

ReviewSheet.propTypes = {
  way: PropTypes.string.isRequired,
  contact: contactShape.isRequired,
  onClose: PropTypes.func.isRequired,
};
