import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** The device that the entry point handed in. See src/device/index.js for its parts. */
export const useDevice = () => useContext(DeviceContext);
