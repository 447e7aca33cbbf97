import { createContext, useContext } from 'react';

// Gives components the platform's views and haptics without an import of services.
export const PlatformContext = createContext(null);

export const usePlatform = () => useContext(PlatformContext);
