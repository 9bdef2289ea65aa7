/** An error that the operator can correct. Commands print its message without a stack trace. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}
