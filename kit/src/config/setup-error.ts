/** A fault that the operator can mend. The command prints only its message. */
export class SetupError extends Error {
  override name = 'SetupError';
}
