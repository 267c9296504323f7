import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/** `await confirm({ title, body, action })` is true if the user goes ahead. */
export const useConfirm = () => useContext(ConfirmContext);
