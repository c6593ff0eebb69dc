/** A missing prerequisite or invalid setting. Entry points print its message without a stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** Runs an entry point, and exits with status 1 if it throws a StartupError. */
export async function runEntryPoint(start: () => Promise<void>): Promise<void> {
  try {
    await start();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
