import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { codeOf } from '../../utilities/Refusal';
import { Button, Notice, Page } from '../../widgets';

export const RecordsErrorPage = ({ error, onRetry }) => {
  const { t } = useTranslation('problems');
  const cause = codeOf(error, 'unreadable_records');

  return (
    <Page isRoot title={t(`${cause}.title`)}>
      <Notice text={t(`${cause}.message`)} />
      <Button kind="main" icon="refresh" label={t('retry')} onPress={onRetry} />
    </Page>
  );
};

RecordsErrorPage.propTypes = {
  error: PropTypes.instanceOf(Error).isRequired,
  onRetry: PropTypes.func.isRequired,
};
