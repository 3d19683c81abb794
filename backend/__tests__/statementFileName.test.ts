import { expect, test } from '@jest/globals'
import { sample } from './reading/files'
import { testServer } from './support/testServer'

const server = testServer()

const importFile = async (fileName: string) => {
  const owner = await server.newOwner()
  const form = new FormData()
  form.set('file', new Blob([sample('volksbank.csv')]), fileName)
  return owner.post('/statements', form)
}

test.each(['Umsätze 2026.csv', '100% Miete.csv'])('decodes "%s" as React Native encodes it', async (fileName) => {
  expect(await importFile(encodeURIComponent(fileName))).toMatchObject({ fileName })
})

test.each(['100% Miete.csv', '100% Umsätze.csv', 'Anteil-50%25 2026.csv', '50%Fewo.csv'])('keeps the unencoded name "%s"', async (fileName) => {
  expect(await importFile(fileName)).toMatchObject({ fileName })
})
