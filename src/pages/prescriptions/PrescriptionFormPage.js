import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PrescriptionActions } from '../../actions/PrescriptionActions';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { optionsFrom } from '../../localization/words';
import { ROUTES } from '../../routes';
import {
  OTHER_MEDICINE,
  REQUEST_STATUSES,
  isCollected,
  newRequest,
  readRequestForm,
  requestToForm,
} from '../../rules/prescriptions';
import { selectMedicines } from '../../selectors/medicines';
import { selectRequest } from '../../selectors/prescriptions';
import { selectToday } from '../../selectors/status';
import { ChoiceField, FormPage, Notice, PickerField, TextField, useAsk } from '../../widgets';
import { MedicineFields } from './MedicineFields';

export const PrescriptionFormPage = () => {
  const { t } = useTranslation('prescriptions');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const confirmedDelete = useConfirmedDelete();
  const request = useRouteRecord(selectRequest);
  const hasMedicines = useSelector(selectMedicines).length > 0;
  const blank = newRequest(hasMedicines ? null : OTHER_MEDICINE, useSelector(selectToday));

  const offerStock = () =>
    ask({
      title: t('collected.title'),
      paragraphs: [t('collected.message')],
      answers: [{ kind: 'main', label: t('medicines:stock.adjust') }],
      closeLabel: t('notNow'),
    });

  const save = async fields => {
    await dispatch(PrescriptionActions.save(fields, request?.id));
    const hasNewStock = fields.medicineId && isCollected(fields) && !isCollected(request);
    return { recountId: hasNewStock && (await offerStock()) ? fields.medicineId : null };
  };

  const leave = ({ recountId }) =>
    recountId ? navigation.replace(ROUTES.STOCK_FORM, { id: recountId }) : navigation.goBack();

  const remove = () =>
    confirmedDelete({ title: t('deleteTitle'), action: PrescriptionActions.remove(request.id) });

  return (
    <FormPage
      title={request ? t('editTitle') : t('newTitle')}
      initialValues={requestToForm(request ?? blank)}
      read={readRequestForm}
      onSave={save}
      onDelete={request && remove}
      onDone={leave}
    >
      <Notice kind="info" text={t('ownStatus')} />
      <MedicineFields />
      <ChoiceField
        name="status"
        label={t('status')}
        options={optionsFrom(REQUEST_STATUSES, status => t(`statuses.${status}`))}
      />
      <PickerField name="requestedOn" mode="date" label={t('requestedOn')} />
      <TextField name="pharmacy" kind="name" label={t('pharmacy')} hint={t('optional')} />
      <TextField name="notes" kind="notes" label={t('notes')} />
    </FormPage>
  );
};
