import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useSelector } from 'react-redux';

import { ROUTES } from '../../routes';
import { selectContact } from '../../selectors/contacts';
import { ListRow } from '../../widgets';
import { useJobLines } from './useJobLines';

export const JobRow = ({ job }) => {
  const navigation = useNavigation();
  const lines = useJobLines(job);
  const contact = useSelector(state => selectContact(state, job.contactId));

  return (
    <ListRow
      title={job.title}
      lines={[...lines, contact?.name]}
      onPress={() => navigation.navigate(ROUTES.JOB, { id: job.id })}
    />
  );
};

JobRow.propTypes = {
  job: PropTypes.shape({
    id: PropTypes.string.isRequired,
    title: PropTypes.string.isRequired,
    contactId: PropTypes.string,
  }).isRequired,
};
