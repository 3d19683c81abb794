import { File } from 'expo-file-system'

/** The picker copies a file into the app's cache, where a bank statement must not stay. */
export const discardPickedFile = (uri: string): void => {
  const copy = new File(uri)
  if (copy.exists) {
    copy.delete()
  }
}
