import { on } from 'node:events'
import { MessageChannel, type MessagePort } from 'node:worker_threads'

const readFirstArguments = async function* <Message>(events: AsyncIterable<Message[]>): AsyncGenerator<Message> {
  for await (const [message] of events) {
    yield message as Message
  }
}

/**
 * Runs `consume` on the messages that a task posts to `port`, while the task is still running. The task must close `port`.
 * Returns the task's result. Even if the task fails, this settles only after `consume`, so no write outlives its transaction.
 */
export const consumeTaskMessages = async <Message, Result>(
  startTask: (port: MessagePort) => Promise<Result>,
  consume: (messages: AsyncIterable<Message>) => Promise<void>,
): Promise<Result> => {
  const { port1: receivingPort, port2: sendingPort } = new MessageChannel()
  const events = on(receivingPort, 'message', { close: ['close'] })
  const task = startTask(sendingPort)
  task.catch(() => receivingPort.close())
  try {
    await consume(readFirstArguments<Message>(events))
  } finally {
    receivingPort.close()
  }
  return task
}
