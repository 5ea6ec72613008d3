/** A refusal with the API's `{code, message, field}` body. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.body = { code, message, ...details };
  }
}

export const buildNotFound = () =>
  new Refusal(
    404,
    'not_found',
    "That record doesn't exist, or you no longer have access to it.",
  );

export const buildForbidden = () =>
  new Refusal(403, 'forbidden', 'Only an owner or admin can do that.');

export const buildConflict = (message, details) =>
  new Refusal(409, 'conflict', message, details);

export const buildInvalid = (field, message) =>
  new Refusal(422, 'validation', message, { field });
