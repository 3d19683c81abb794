/** The UTF-8 JSON of a `Value`. It passes between threads much faster than the value. `valueType` is never set: it only carries the type. */
export type SerializedJson<Value> = Uint8Array & { valueType?: Value }

export const serializeJson = <Value>(value: Value): SerializedJson<Value> => Buffer.from(JSON.stringify(value))
