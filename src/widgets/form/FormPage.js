import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import PropTypes from 'prop-types';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../Button';
import { Page } from '../page/Page';
import { FormContext } from './FormContext';
import { useFieldFocus } from './useFieldFocus';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A page of fields with its save button. `read(values)` returns `{ value }`, or `{ errors }` with
 * codes from the `errors` strings. `onSave(value, values)` and `onDelete()` resolve to false to
 * stay on the page. Anything else goes to `onDone`, or without one the page closes.
 */
export const FormPage = ({
  initialValues,
  read,
  saveLabel = null,
  isDestructive = false,
  onSave,
  onDelete = null,
  onDone = null,
  children,
  ...pageProps
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pageRef = useRef(null);
  const focus = useFieldFocus(pageRef);
  const isDone = useRef(false);

  const finishWith = async step => {
    // A second tap can arrive while the page slides away.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    const result = await step();
    if (result === false) return;
    isDone.current = true;
    if (!navigation.isFocused()) return;
    if (onDone) onDone(result);
    else navigation.goBack();
  };

  const formik = useFormik({
    initialValues,
    validate: values => read(values).errors,
    onSubmit: values => finishWith(() => onSave(read(values).value, values)),
  });
  useLeaveGuard(formik.dirty && !isDestructive, isDone);

  const submit = () => {
    if (formik.isSubmitting) return;
    focus.awaitError();
    formik.submitForm();
  };

  return (
    <FormikProvider value={formik}>
      <FormContext value={focus}>
        <Page ref={pageRef} {...pageProps}>
          {children}
          <Button
            kind={isDestructive ? 'danger' : 'main'}
            label={saveLabel ?? t('save')}
            onPress={submit}
          />
          {onDelete && (
            <Button
              kind="danger"
              icon="delete-outline"
              label={t('delete')}
              onPress={() => finishWith(onDelete)}
            />
          )}
        </Page>
      </FormContext>
    </FormikProvider>
  );
};

FormPage.propTypes = {
  initialValues: PropTypes.shape({}).isRequired,
  read: PropTypes.func.isRequired,
  saveLabel: PropTypes.string,
  isDestructive: PropTypes.bool,
  onSave: PropTypes.func.isRequired,
  onDelete: PropTypes.func,
  onDone: PropTypes.func,
  children: PropTypes.node.isRequired,
};
