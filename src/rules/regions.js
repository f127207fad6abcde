/** Chile, Peru and International have no single emergency number, so they get no preset. */
export const REGIONS = {
  PR: { currency: 'USD', thousands: ',', emergencyNumber: '911' },
  MX: { currency: 'MXN', thousands: ',', emergencyNumber: '911' },
  ES: { currency: 'EUR', thousands: '.', emergencyNumber: '112' },
  US: { currency: 'USD', thousands: ',', emergencyNumber: '911' },
  CL: { currency: 'CLP', thousands: '.', emergencyNumber: null },
  PE: { currency: 'PEN', thousands: ',', emergencyNumber: null },
  INT: { currency: 'USD', thousands: null, emergencyNumber: null },
};
