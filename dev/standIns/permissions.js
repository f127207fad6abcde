import { Refusal } from '../../src/utilities/Refusal';
import { isOn } from '../phoneState';

export const needPermission = name => {
  if (!isOn(name)) throw new Refusal(`${name}_denied`);
};
