import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  validateLength,
} from '../../../Core/limits';

export const NAME_RULES = {
  validate: text => validateLength(text, MAX_NAME_LENGTH),
};

export const TEXT_RULES = {
  validate: text => validateLength(text, MAX_TEXT_LENGTH),
};

export const setFormValues = (form, values) =>
  Object.entries(values).forEach(([name, value]) =>
    form.setValue(name, value, { shouldDirty: true }),
  );
