import { useFormikContext } from 'formik';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';

import { Labelled } from '../inputs/Labelled';
import { useFormTools } from './FormContext';
import { useFormField } from './useFormField';

/** The label, hint and error around one of a form's inputs. */
export const Field = ({ name, label, hint = null, children }) => {
  const { isSubmitting, submitCount } = useFormikContext();
  const { revealError } = useFormTools();
  const { error } = useFormField(name);
  const ref = useRef(null);

  useEffect(() => {
    if (error && !isSubmitting) revealError(ref.current, `${label}: ${error}`);
  }, [error, isSubmitting, label, revealError, submitCount]);

  return (
    <Labelled ref={ref} label={label} hint={hint} error={error}>
      {children}
    </Labelled>
  );
};

Field.propTypes = {
  name: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  children: PropTypes.node.isRequired,
};
