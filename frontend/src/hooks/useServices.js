import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** What the entry point handed to the app. */
export const useServices = () => useContext(ServicesContext);
