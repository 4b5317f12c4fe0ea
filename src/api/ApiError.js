export class ApiError extends Error {
  /** @param {{ code: string, message: string, status?: number, fieldErrors?: object }} details */
  constructor({ code, message, status, fieldErrors }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors ?? {};
  }

  /** True when the same request can succeed later; false when the server refused its content. */
  get isTransient() {
    return this.status === undefined || this.status === 429 || this.status >= 500;
  }

  /** True when the request fails again however often it is sent, also after a new sign-in. */
  get isPermanent() {
    return !this.isTransient && this.status !== 401;
  }
}
