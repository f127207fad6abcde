import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { describeCountry } from '../../localization/phoneText';
import { shownPhone } from '../../rules/contacts';
import { AppText, IconText, Summary } from '../../widgets';

/** A number with its country, or as typed with the reason that it cannot be used. */
export const PhoneSummary = ({ phone }) => {
  const { t } = useTranslation('contacts');
  const { phoneText, phoneE164, phoneError } = phone;
  if (!phoneText) return <AppText tone="soft">{t('noPhone')}</AppText>;

  return (
    <>
      <Summary title={shownPhone(phone)} lines={[phoneE164 && describeCountry(phoneE164)]} />
      {phoneError && (
        <IconText icon="alert-circle" tone="error">
          {t('cannotCall', { reason: t(`errors:${phoneError}`) })}
        </IconText>
      )}
    </>
  );
};

PhoneSummary.propTypes = {
  phone: PropTypes.shape({
    phoneText: PropTypes.string,
    phoneE164: PropTypes.string,
    phoneError: PropTypes.string,
  }).isRequired,
};
