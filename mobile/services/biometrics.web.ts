// A browser has no lock of the device to ask, so the app lock is not offered there.
export const canLock = async (): Promise<boolean> => false

export const authenticateOwner = async (): Promise<'failed'> => 'failed'
