/** Most desktop browsers have no share sheet, so there the text is copied. */
export const shareText = async (subject: string, message: string): Promise<'offered' | 'copied'> => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message)
    return 'copied'
  }
  await navigator.share({ title: subject, text: message }).catch((error: Error) => error.name === 'AbortError' || Promise.reject(error))
  return 'offered'
}
