import { localDay } from '@/lang/format'
import { useRead } from './useRead'

const phoneDay = (): string => localDay(new Date())

/** The server's day. It can change while a screen is open, so derive from it instead of copying it into state. */
export const useToday = (): string => useRead('serverInfo', undefined, { refetchOnMount: false }).data?.today ?? phoneDay()
