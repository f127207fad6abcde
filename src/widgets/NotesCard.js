import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { Card } from './Card';
import { CardSection } from './CardSection';
import { Lines } from './Lines';

export const NotesCard = ({ notes = null, children = null }) => {
  const { t } = useTranslation();

  return (
    <Card icon="note-text-outline" title={t('notes')}>
      <CardSection>
        <Lines lines={[notes]} />
        {children}
      </CardSection>
    </Card>
  );
};

NotesCard.propTypes = {
  notes: PropTypes.string,
  children: PropTypes.node,
};
