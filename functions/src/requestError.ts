/** A refusal that is sent to the caller as `{ error: { code, message } }`. */
export class RequestError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: 400 | 401 | 405 | 413, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
