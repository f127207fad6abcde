import { createContext, useContext } from 'react';

export const FormContext = createContext(null);

/** What a `FormPage` lends its fields, beside Formik's state. */
export const useFormTools = () => useContext(FormContext);
