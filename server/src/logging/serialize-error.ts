/** Fields of system, PostgreSQL and SMTP errors that name a failure without quoting any value. */
const SAFE_FIELDS = ['code', 'syscall', 'table', 'column', 'constraint', 'routine', 'responseCode'];
const MAX_CAUSE_DEPTH = 3;

function getStackFrames(error: Error): string[] {
  // The stack starts with the message, and a line of the message can look like a frame.
  return (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter((line) => line.startsWith('    at '))
    .map((line) => line.trim());
}

/** Omits the message: SQL, SMTP and parser errors quote parameters, addresses and bodies in it. */
export function serializeError(error: unknown, depth = 0): Record<string, unknown> {
  if (typeof error !== 'object' || error === null) return { type: typeof error };
  const safeFields = Object.fromEntries(
    Object.entries(error).filter(([name]) => SAFE_FIELDS.includes(name)),
  );
  if (!(error instanceof Error)) return safeFields;
  const hasCause = error.cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    ...safeFields,
    stack: getStackFrames(error),
    cause: hasCause ? serializeError(error.cause, depth + 1) : undefined,
  };
}
