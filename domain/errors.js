/** A refusal that the app can explain. Its user text is the catalogue entry `errors.<code>`. */
export class DomainError extends Error {
  /**
   * @param {string} code For example `staleShift`.
   * @param {string} message Technical description that names the parameters and their values.
   * @param {object} [details] JSON values that the app needs, such as the user text's parameters.
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.details = details;
  }
}
