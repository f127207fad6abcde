import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * `showSheet(Component, props, until)` resolves to what the sheet passes to `onClose`, or null. It
 * closes by itself when the optional promise `until` resolves.
 */
export const useShowSheet = () => useContext(SheetContext);
