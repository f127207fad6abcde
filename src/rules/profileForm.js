import { parseName, readFields, required } from './fields';

export const THEMES = ['system', 'light', 'dark'];

/** In percent. */
export const TEXT_SCALE = { least: 100, most: 200, step: 25 };

export const readProfileForm = ({ fullName, birthDate }, today) =>
  readFields({
    fullName: required(parseName(fullName), 'own_name_missing'),
    birthDate: birthDate > today ? { error: 'birth_in_future' } : { value: birthDate },
  });

export const readRegionForm = ({ region }) =>
  readFields({ region: required({ value: region }, 'choice_missing') });
