import winston, { type Logger } from 'winston'

export const createLogger = (level: string): Logger => winston.createLogger({
  level,
  silent: level === 'silent',
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console()],
})

/** What may be logged of an error. Its message is left out, because drivers and parsers quote the data that they failed on. */
export const traceOf = (error: unknown): Record<string, unknown> => {
  const { name, code, stack = '' } = Object(error) as Partial<NodeJS.ErrnoException>
  return { error: name, code, at: stack.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm) }
}

/** Replaces Node's default handler, which prints the error's message and properties. Unhandled rejections end here too. */
export const exitOnUncaughtException = (logger: Logger): void => {
  process.on('uncaughtException', (error) => {
    logger.error('uncaught exception', traceOf(error))
    process.exit(1)
  })
}
