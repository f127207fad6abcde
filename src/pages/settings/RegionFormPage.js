import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ProfileActions } from '../../actions/ProfileActions';
import { optionsFrom } from '../../localization/words';
import { readRegionForm } from '../../rules/profileForm';
import { REGIONS } from '../../rules/regions';
import { selectRegion } from '../../selectors/profile';
import { ChoiceField, FormPage } from '../../widgets';

export const RegionFormPage = formProps => {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const region = useSelector(selectRegion);

  return (
    <FormPage
      title={t('region')}
      initialValues={{ region }}
      read={readRegionForm}
      onSave={chosen => dispatch(ProfileActions.chooseRegion(chosen.region))}
      {...formProps}
    >
      <ChoiceField
        name="region"
        label={t('regionQuestion')}
        hint={t('regionHint')}
        options={optionsFrom(Object.keys(REGIONS), code => t(`regions.${code}`))}
      />
    </FormPage>
  );
};
