import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ContactActions } from '../../actions/ContactActions';
import { useRouteRecord } from '../../hooks/useRouteRecord';
import { optionsFrom } from '../../localization/words';
import { CONTACT_GROUPS, contactToForm, readContactForm } from '../../rules/contacts';
import { selectContact } from '../../selectors/contacts';
import { selectRegion } from '../../selectors/profile';
import { ChoiceField, FormPage, SwitchField, TextField } from '../../widgets';

export const ContactFormPage = () => {
  const { t } = useTranslation('contacts');
  const dispatch = useDispatch();
  const contact = useRouteRecord(selectContact);
  const region = useSelector(selectRegion);

  return (
    <FormPage
      title={contact ? t('editTitle') : t('newTitle')}
      initialValues={contactToForm(contact)}
      read={values => readContactForm(values, { region, contact })}
      onSave={fields => dispatch(ContactActions.save(fields, contact?.id))}
    >
      <TextField name="name" kind="name" label={t('name')} next="phoneText" />
      <TextField
        name="phoneText"
        kind="phone"
        label={t('phone')}
        hint={t('phoneHint', { context: region })}
      />
      <ChoiceField
        name="group"
        label={t('group')}
        options={optionsFrom(CONTACT_GROUPS, group => t(`groups.${group}`))}
      />
      <SwitchField name="hasWhatsApp" label={t('hasWhatsApp')} />
      <SwitchField name="isEmergency" label={t('isEmergency')} />
      <TextField name="notes" kind="notes" label={t('notes')} />
    </FormPage>
  );
};
