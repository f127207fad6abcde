import { useFormikContext } from 'formik';
import PropTypes from 'prop-types';
import { useState } from 'react';

import { Button } from '../Button';
import { spokenState } from '../spokenState';

/** Fields that open on request, or by themselves when one of `fields` has an error. */
export const Fold = ({ label, fields = [], startsOpen = false, children }) => {
  const { errors, submitCount } = useFormikContext();
  const [isOpen, setIsOpen] = useState(startsOpen);
  if (!isOpen && submitCount > 0 && fields.some(name => name in errors)) setIsOpen(true);

  return (
    <>
      <Button
        kind="link"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label}
        {...spokenState('button', 'expanded', isOpen)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
};

Fold.propTypes = {
  label: PropTypes.string.isRequired,
  fields: PropTypes.arrayOf(PropTypes.string),
  startsOpen: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
