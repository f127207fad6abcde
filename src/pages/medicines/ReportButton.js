import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ReportActions } from '../../actions/ReportActions';
import { useAttempt } from '../../hooks/useAttempt';
import { Button, useAsk } from '../../widgets';

const DAY_COUNTS = [30, 90];

export const ReportButton = ({ appointmentId = null }) => {
  const { t } = useTranslation('report');
  const dispatch = useDispatch();
  const ask = useAsk();
  const attempt = useAttempt();

  const share = async () => {
    const dayCount = await ask({
      title: t('title'),
      paragraphs: [t('question')],
      answers: DAY_COUNTS.map(count => ({ label: t('lastDays', { count }), value: count })),
    });
    if (!dayCount) return;
    await attempt(dispatch(ReportActions.share({ dayCount, appointmentId })), 'share_failed');
  };

  return <Button icon="file-document-outline" label={t('title')} onPress={share} />;
};

ReportButton.propTypes = {
  appointmentId: PropTypes.string,
};
