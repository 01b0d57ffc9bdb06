import {createContext} from 'react';

/** True inside an admin screen while the password prompt covers it. Modals hide meanwhile. */
export const CoverContext = createContext(false);
