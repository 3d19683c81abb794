export const discardPickedFile = (uri: string): void => URL.revokeObjectURL(uri)
