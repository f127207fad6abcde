import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmergencyNumberActions } from '../../actions/EmergencyNumberActions';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { readEmergencyNumberForm } from '../../rules/emergencyNumbers';
import { selectEmergencyNumber } from '../../selectors/emergencyNumbers';
import { selectRegion } from '../../selectors/profile';
import { FormPage, TextField } from '../../widgets';

export const EmergencyNumberFormPage = () => {
  const { t } = useTranslation('sos');
  const dispatch = useDispatch();
  const confirmedDelete = useConfirmedDelete();
  const saved = useRouteRecord(selectEmergencyNumber);
  const region = useSelector(selectRegion);

  const remove = () =>
    confirmedDelete({
      title: t('deleteQuestion', { name: saved.number }),
      action: EmergencyNumberActions.remove(saved.id),
    });

  return (
    <FormPage
      title={saved ? t('editTitle') : t('newTitle')}
      initialValues={{ label: saved?.label ?? t('general'), number: saved?.number ?? '' }}
      read={values => readEmergencyNumberForm(values, saved)}
      onSave={fields => dispatch(EmergencyNumberActions.save({ ...fields, region }, saved?.id))}
      onDelete={saved && remove}
    >
      <TextField name="label" label={t('label')} next="number" />
      <TextField name="number" kind="phone" label={t('number')} />
    </FormPage>
  );
};
