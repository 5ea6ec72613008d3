const MESSAGES = {
  network: "Can't reach the server. Check your connection and try again.",
  timeout: 'The server took too long to answer. Try again.',
  no_organisation:
    'No business account found — ask your administrator to invite you.',
};
const DEFAULT_MESSAGE = 'The server had a problem. Try again in a moment.';

/** A failed request. `status` is 0 when no answer arrived, and `message` is fit to show a user. */
export class ApiError extends Error {
  constructor(status, body, cause) {
    super(MESSAGES[body?.code] ?? body?.message ?? DEFAULT_MESSAGE, { cause });
    this.name = 'ApiError';
    this.status = status;
    // A proxy or a captive portal answers without the API's error body.
    this.code = body?.code ?? 'unknown';
    this.field = body?.field ?? undefined;
    this.existingInvoiceId = body?.existingInvoiceId ?? undefined;
  }

  /** True when the API itself refused the request, so that repeating it would fail again. */
  get isRefusal() {
    return (
      this.code !== 'unknown' &&
      this.status >= 400 &&
      this.status < 500 &&
      ![408, 429].includes(this.status)
    );
  }
}
