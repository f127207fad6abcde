import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { questionField } from '../../rules/appointmentForm';
import { swapped } from '../../rules/lists';
import { newId } from '../../utilities/newId';
import { Button, ButtonRow, TextField, useFormField } from '../../widgets';

export const QuestionFields = () => {
  const { t } = useTranslation('appointments');
  const { value: questions, setValue } = useFormField('questions');

  const renderQuestion = ({ id }, index) => {
    const label = t('questions.numbered', { number: index + 1 });
    const moveBy = step => setValue(swapped(questions, index, index + step));
    const remove = () => setValue(questions.filter(other => other.id !== id));

    return (
      <Fragment key={id}>
        <TextField name={questionField(id)} kind="notes" label={label} />
        <ButtonRow>
          {index > 0 && (
            <Button label={t('questions.up')} about={label} onPress={() => moveBy(-1)} />
          )}
          {index < questions.length - 1 && (
            <Button label={t('questions.down')} about={label} onPress={() => moveBy(1)} />
          )}
          <Button label={t('remove')} about={label} onPress={remove} />
        </ButtonRow>
      </Fragment>
    );
  };

  return (
    <>
      {questions.map(renderQuestion)}
      <Button
        icon="plus"
        label={t('questions.add')}
        onPress={() => setValue([...questions, { id: newId(), asked: false }])}
      />
    </>
  );
};
