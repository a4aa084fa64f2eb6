import { createContext } from 'react';

/** How many styles the native map has loaded. It is 0 until the map is ready. */
export const StyleLoadCountContext = createContext(0);
