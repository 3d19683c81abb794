import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import type { Download } from './api'

const DOWNLOADS = 'downloads'
/** Where the file picker leaves its copy of a chosen statement. */
const PICKED = 'DocumentPicker'

/** Hands a download to the share sheet, from which the owner can save or send it. */
export const saveFile = async (name: string, { bytes, mimeType }: Download): Promise<void> => {
  const file = new File(Paths.cache, DOWNLOADS, name.replace(/[\\/:*?"<>|#%]/g, '-'))
  file.create({ intermediates: true, overwrite: true })
  file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType, dialogTitle: name })
}

/** A receiving app may read its file long after the sheet has closed, so the copies stay until the owner signs out. */
export const wipeSavedFiles = (): void => {
  for (const name of [DOWNLOADS, PICKED]) {
    const folder = new Directory(Paths.cache, name)
    if (folder.exists) {
      folder.delete()
    }
  }
}
