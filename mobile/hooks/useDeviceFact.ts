import { useQuery } from '@tanstack/react-query'

/** Something that the phone's own settings decide. It is read again whenever the app comes to the front, also offline. */
export const useDeviceFact = <Fact>(name: string, read: () => Promise<Fact>): Fact | undefined =>
  useQuery({ queryKey: [name], queryFn: () => read(), networkMode: 'always', staleTime: 0, meta: { passing: true } }).data
