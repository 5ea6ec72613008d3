export const setFormValues = (form, values) =>
  Object.entries(values).forEach(([name, value]) =>
    form.setValue(name, value, { shouldDirty: true }),
  );
