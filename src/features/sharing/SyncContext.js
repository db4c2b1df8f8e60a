import { createContext } from 'react';

/** The sync service, or null where the app has no server. */
export default createContext(null);
