import { Share } from 'react-native'

/** Hands a text to the share sheet. Android takes its subject as the title, and iOS as an option. */
export const shareText = async (subject: string, message: string): Promise<'offered' | 'copied'> => {
  await Share.share({ title: subject, message }, { subject, dialogTitle: subject })
  return 'offered'
}
