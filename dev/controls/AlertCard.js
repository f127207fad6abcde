import PropTypes from 'prop-types';

import { stringsOf } from '../../src/localization';
import { ALERT_ACTIONS } from '../../src/rules/alerts';
import { dateOf, timeOf } from '../../src/rules/dates';
import { reminders } from '../standIns/reminders';
import { Action } from './Action';

const t = stringsOf('alerts');

export const AlertCard = ({ alert, isDelivered = false, children = null }) => {
  const actions = isDelivered && alert.doseIds.length > 0 ? ALERT_ACTIONS : [];

  return (
    <div className="alert">
      <small>{`${dateOf(alert.at)} ${timeOf(alert.at)}${alert.silent ? ', silent' : ''}\n`}</small>
      <strong lang="es">{alert.title}</strong>
      <div lang="es">{alert.body}</div>
      {actions.map(action => (
        <Action
          key={action}
          label={t(`actions.${action}`)}
          onClick={() => reminders.press(alert, action)}
        />
      ))}
      {children}
    </div>
  );
};

AlertCard.propTypes = {
  alert: PropTypes.shape({
    at: PropTypes.number,
    title: PropTypes.string,
    body: PropTypes.string,
    silent: PropTypes.bool,
    doseIds: PropTypes.arrayOf(PropTypes.string),
  }).isRequired,
  isDelivered: PropTypes.bool,
  children: PropTypes.node,
};
