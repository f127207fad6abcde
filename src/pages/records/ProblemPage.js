import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Page } from '../../widgets';

/** Takes the place of the whole app, when its records or its screens cannot be shown. */
export const ProblemPage = ({ cause, onRetry }) => {
  const { t } = useTranslation('problems');

  return (
    <Page isRoot title={t(`${cause}.title`)}>
      <Notice text={t(`${cause}.message`)} />
      <Button kind="main" icon="refresh" label={t('retry')} onPress={onRetry} />
    </Page>
  );
};

ProblemPage.propTypes = {
  cause: PropTypes.string.isRequired,
  onRetry: PropTypes.func.isRequired,
};
