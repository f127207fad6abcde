import { useState } from 'react';
import { createPortal } from 'react-dom';

import { updatePhone, usePhone } from '../phoneState';
import { Action } from './Action';
import { AlertCard } from './AlertCard';

export const AlertControls = () => {
  const pending = usePhone('pending');
  const delivered = usePhone('delivered');
  const bannerId = usePhone('banner');
  const banner = delivered.find(({ id }) => id === bannerId);
  const [showsPending, setShowsPending] = useState(false);

  return (
    <section>
      {banner &&
        createPortal(
          <AlertCard alert={banner} isDelivered>
            <Action label="Dismiss" onClick={() => updatePhone({ banner: null })} />
          </AlertCard>,
          document.getElementById('alert')
        )}
      <h2>Delivered alerts: {delivered.length}</h2>
      {delivered.map(alert => (
        <AlertCard key={`${alert.id} ${alert.at}`} alert={alert} isDelivered />
      ))}
      <h2>Pending alerts: {pending.length}</h2>
      <Action
        label={showsPending ? 'Hide pending alerts' : 'Show pending alerts'}
        onClick={() => setShowsPending(!showsPending)}
      />
      {showsPending && pending.map(alert => <AlertCard key={alert.id} alert={alert} />)}
    </section>
  );
};
