import { useCallback } from 'react';

import { useShowSheet } from '../../context/SheetContext';
import { QuestionSheet } from './QuestionSheet';

/** `ask({ title, paragraphs, answers })` resolves to the chosen answer's value, or null. */
export const useAsk = () => {
  const showSheet = useShowSheet();
  return useCallback(question => showSheet(QuestionSheet, question), [showSheet]);
};
