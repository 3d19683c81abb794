// A worker thread never runs its event loop between tasks, so it could not close a `MessagePort` per task.
// All tasks post to `parentPort` instead, each on its own channel.
import { randomUUID } from 'node:crypto'
import { EventEmitter, on } from 'node:events'
import { parentPort } from 'node:worker_threads'

export interface TaskMessage {
  channelId: string
  /** Null ends the channel. */
  payload: unknown
}

const channels = new EventEmitter().setMaxListeners(0)

/** The listener for the `message` event of a worker pool. A message for a channel that has ended is dropped. */
export const dispatchTaskMessage = ({ channelId, payload }: TaskMessage): void => {
  channels.emit(channelId, payload)
}

/** Called by a task. Outside a worker thread, it dispatches `message` directly. */
export const postTaskMessage = (message: TaskMessage): void => (parentPort ? parentPort.postMessage(message) : dispatchTaskMessage(message))

const readPayloads = async function* <Payload>(events: AsyncIterable<unknown[]>): AsyncGenerator<Payload> {
  for await (const [payload] of events) {
    if (payload === null) {
      return
    }
    yield payload as Payload
  }
}

/**
 * Runs `consume` on the payloads that a task posts to `channelId`, while the task is still running. The task must end the channel.
 * Returns the task's result. Even if the task fails, this settles only after `consume`, so no write outlives its transaction.
 */
export const consumeTaskMessages = async <Payload, Result>(
  startTask: (channelId: string) => Promise<Result>,
  consume: (payloads: AsyncIterable<Payload>) => Promise<void>,
): Promise<Result> => {
  const channelId = randomUUID()
  const events = on(channels, channelId)
  const task = startTask(channelId)
  task.catch(() => dispatchTaskMessage({ channelId, payload: null }))
  try {
    await consume(readPayloads<Payload>(events))
  } finally {
    await events.return?.()
  }
  return task
}
