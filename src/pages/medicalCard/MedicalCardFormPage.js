import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MedicalCardActions } from '../../actions/MedicalCardActions';
import { optionsFrom } from '../../localization/words';
import { BLOOD_TYPES, cardToForm, readCardForm } from '../../rules/medicalCard';
import { selectMedicalCard } from '../../selectors/medicalCard';
import { FormPage, Notice, SelectField, TextField } from '../../widgets';

export const MedicalCardFormPage = () => {
  const { t } = useTranslation('medicalCard');
  const dispatch = useDispatch();
  const card = useSelector(selectMedicalCard);
  const bloodTypes = [
    { value: '', label: t('notEntered') },
    ...optionsFrom(BLOOD_TYPES, type => t(`bloodTypes.${type}`)),
  ];

  return (
    <FormPage
      title={t('editTitle')}
      initialValues={cardToForm(card)}
      read={readCardForm}
      onSave={fields => dispatch(MedicalCardActions.save(fields))}
    >
      <TextField
        name="allergies"
        kind="notes"
        label={t('sections.allergies')}
        autoCorrect={false}
      />
      <SelectField name="bloodType" label={t('sections.bloodType')} options={bloodTypes} />
      <TextField name="conditions" kind="notes" label={t('sections.conditions')} />
      <TextField name="notes" kind="notes" label={t('sections.notes')} />
      <Notice kind="info" text={t('filledElsewhere')} />
    </FormPage>
  );
};
