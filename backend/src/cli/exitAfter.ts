/** Ends the process when `main` has ended and its output is written. A failure is one message, without a stack. */
export const exitAfter = async (main: () => Promise<void>): Promise<void> => {
  try {
    await main()
  } catch (error) {
    console.error(error instanceof Error && process.env.MIETFLUSS_LOG_LEVEL !== 'debug' ? error.message : error)
    process.exitCode = 1
  }
  process.stdout.write('', () => process.exit())
}
