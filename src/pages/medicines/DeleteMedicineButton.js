import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { MedicineActions } from '../../actions/MedicineActions';
import { medicineShape } from '../../shapes';
import { Button, useAsk } from '../../widgets';

export const DeleteMedicineButton = ({ medicine }) => {
  const { t } = useTranslation('medicines');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const ask = useAsk();
  const { id, name, deletedAt } = medicine;
  const keep = { label: t('remove.keep'), value: { keepHistory: true } };
  const erase = { kind: 'danger', label: t('remove.erase'), value: { keepHistory: false } };

  const remove = async () => {
    const choice = await ask({
      title: t('remove.title', { name }),
      paragraphs: [deletedAt ? t('remove.retiredMessage') : t('remove.message')],
      answers: deletedAt ? [erase] : [keep, erase],
    });
    if (!choice) return;
    navigation.goBack();
    await dispatch(MedicineActions.remove(id, choice));
  };

  return <Button kind="danger" icon="delete-outline" label={t('delete')} onPress={remove} />;
};

DeleteMedicineButton.propTypes = {
  medicine: medicineShape.isRequired,
};
