import type { Download } from './api'

const addresses: string[] = []

export const saveFile = async (name: string, { bytes, mimeType }: Download): Promise<void> => {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
  link.download = name
  link.click()
  addresses.push(link.href)
}

export const wipeSavedFiles = (): void => addresses.splice(0).forEach((address) => URL.revokeObjectURL(address))
