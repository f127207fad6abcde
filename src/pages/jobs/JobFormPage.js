import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { JobActions } from '../../actions/JobActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { optionsFrom } from '../../localization/words';
import { CURRENCIES, JOB_STATUS, jobToForm, readJobForm } from '../../rules/jobs';
import { selectContacts } from '../../selectors/contacts';
import { selectJob } from '../../selectors/jobs';
import { selectRegion } from '../../selectors/profile';
import { ChoiceField, FormPage, PickerField, SelectField, TextField } from '../../widgets';

export const JobFormPage = () => {
  const { t } = useTranslation('jobs');
  const dispatch = useDispatch();
  const job = useRouteRecord(selectJob);
  const region = useSelector(selectRegion);
  const contactOptions = [
    { value: '', label: t('noContact') },
    ...useSelector(selectContacts).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormPage
      title={job ? t('editTitle') : t('newTitle')}
      initialValues={jobToForm(job, region)}
      read={values => readJobForm(values, region)}
      onSave={fields => dispatch(job ? JobActions.edit(job.id, fields) : JobActions.add(fields))}
    >
      <TextField name="title" label={t('jobTitle')} />
      <SelectField name="contactId" label={t('contact')} options={contactOptions} />
      <PickerField name="dueDate" mode="date" label={t('dueDate')} isOptional />
      <TextField name="cost" kind="number" label={t('cost')} hint={t('optional')} />
      <SelectField
        name="currency"
        label={t('currency')}
        options={optionsFrom(CURRENCIES, code => t(`currencies.${code}`))}
      />
      <ChoiceField
        name="status"
        label={t('status')}
        options={optionsFrom(Object.values(JOB_STATUS), status => t(`statuses.${status}`))}
      />
    </FormPage>
  );
};
