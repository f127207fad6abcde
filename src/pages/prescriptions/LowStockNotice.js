import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { PrescriptionActions } from '../../actions/PrescriptionActions';
import { formatAmount, verbCountOf } from '../../localization/amountText';
import { ROUTES } from '../../routes';
import { selectOpenRequestFor } from '../../selectors/prescriptions';
import { medicineShape } from '../../shapes';
import { Button, Lines, Notice } from '../../widgets';

export const LowStockNotice = ({ medicine }) => {
  const { t } = useTranslation('prescriptions');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { id, name, remainingDoses, form } = medicine;
  const request = useSelector(state => selectOpenRequestFor(state, id));
  const amount = formatAmount(remainingDoses, form);

  return (
    <Notice text={t('low', { count: verbCountOf(remainingDoses), amount, name })}>
      {request && (
        <Lines
          tone="notice"
          lines={[t('noted', { status: t(`statuses.${request.status}`) }), t('ownStatus')]}
        />
      )}
      {request ? (
        <Button
          label={t('see')}
          about={name}
          onPress={() => navigation.navigate(ROUTES.PRESCRIPTION_FORM, { id: request.id })}
        />
      ) : (
        <Button
          label={t('add')}
          about={name}
          onPress={() => dispatch(PrescriptionActions.requestFor(id))}
        />
      )}
    </Notice>
  );
};

LowStockNotice.propTypes = {
  medicine: medicineShape.isRequired,
};
