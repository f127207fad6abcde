import { useTranslation } from 'react-i18next';

import { ClearButton, Labelled, useFormField } from '../../widgets';
import { AddPhotoButtons } from '../attachments/AddPhotoButtons';
import { Thumbnail } from '../attachments/Thumbnail';

export const PhotoField = () => {
  const { t } = useTranslation('attachments');
  const { value: photo, setValue } = useFormField('photo');
  const label = t('medicinePhoto');

  return (
    <Labelled label={label}>
      {photo ? (
        <>
          <Thumbnail file={photo} name={label} />
          <ClearButton about={label} onPress={() => setValue(null)} />
        </>
      ) : (
        <AddPhotoButtons room={1} onAdd={([{ file }]) => setValue(file)} />
      )}
    </Labelled>
  );
};
