/** The value at a path in parsed JSON or XML of unknown shape. */
export const valueAt = (tree: unknown, ...path: string[]): unknown => {
  let node = tree
  for (const key of path) {
    node = typeof node === 'object' && node !== null ? (node as Record<string, unknown>)[key] : undefined
  }
  return node
}

/** The text at a path, with its padding; undefined if there is none or it is blank. */
export const textAt = (tree: unknown, ...path: string[]): string | undefined => {
  const value = valueAt(tree, ...path)
  const text = typeof value === 'number' ? String(value) : value
  return typeof text === 'string' && text.trim() ? text : undefined
}

/** The list at a path, where a lone value is a list of one. */
export const listAt = (tree: unknown, ...path: string[]): unknown[] => {
  const value = valueAt(tree, ...path) ?? []
  return Array.isArray(value) ? value : [value]
}
