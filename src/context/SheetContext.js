import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/** `showSheet(Component, props)` resolves to what the sheet passes to `onClose`, or null. */
export const useShowSheet = () => useContext(SheetContext);
