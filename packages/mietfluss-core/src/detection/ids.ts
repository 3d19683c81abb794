const FNV_PRIME = 0x01000193

const hashFrom = (seed: number, text: string): string => {
  let hash = seed
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME)
  }
  return (hash >>> 0).toString(16).padStart(8, '0')
}

/** An id that is the same whenever its parts are. */
export const idFrom = (kind: 'suggestion' | 'proposal', ...parts: (string | number)[]): string =>
  `${kind}-${[0x811c9dc5, 0x2545f491].map((seed) => hashFrom(seed, parts.join(' '))).join('')}`
