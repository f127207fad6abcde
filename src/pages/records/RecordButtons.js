import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { Button, ButtonRow } from '../../widgets';

/** Editar and Eliminar, at the foot of a record's page. */
export const RecordButtons = ({ id, formRoute, deletion }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmedDelete = useConfirmedDelete();

  const remove = async () => {
    if ((await confirmedDelete(deletion)) && navigation.isFocused()) navigation.goBack();
  };

  return (
    <ButtonRow>
      <Button
        icon="pencil-outline"
        label={t('edit')}
        onPress={() => navigation.navigate(formRoute, { id })}
      />
      <Button kind="danger" icon="delete-outline" label={t('delete')} onPress={remove} />
    </ButtonRow>
  );
};

RecordButtons.propTypes = {
  id: PropTypes.string.isRequired,
  formRoute: PropTypes.string.isRequired,
  deletion: PropTypes.shape({
    title: PropTypes.string.isRequired,
    message: PropTypes.string,
    action: PropTypes.func.isRequired,
  }).isRequired,
};
