/** A reason to stop that the operator can mend, in words for them. */
export class OperatorError extends Error {}

/** Ends the process with the reason, rather than a stack trace. */
export async function orExit<Result>(work: () => Result): Promise<Awaited<Result>> {
  try {
    return await work();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
