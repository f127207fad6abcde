import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

/** A field's value and its error in words. Errors wait for the first try at saving. */
export const useFormField = name => {
  const { t } = useTranslation('errors');
  const { values, errors, submitCount, setFieldValue } = useFormikContext();
  const hasError = submitCount > 0 && name in errors;

  return {
    value: values[name],
    setValue: value => {
      setFieldValue(name, value);
    },
    hasError,
    // Messages about an amount name its unit, which comes from the medicine's form.
    error: hasError ? t(errors[name], { context: values.form }) : null,
  };
};
