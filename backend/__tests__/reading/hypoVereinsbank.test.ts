import { expect, test } from '@jest/globals'
import { bookingsIn, TENANT_IBAN } from './files'

const HEADER = 'Kontonummer;Buchungsdatum;Valuta;Verwendungszweck;Betrag;Waehrung'

const readBooking = async (text: string) => (await bookingsIn(`${HEADER}\n12345;02.11.2026;02.11.2026;${text};-950,00;EUR\n`))[0]

test.each([
  ['SEPA-GUTSCHRIFT Jonas Albers Miete November', 'Jonas Albers'],
  ['ECHTZEITGUTSCHRIFT Dr. Eva von Arnim Whg. 2', 'Dr. Eva von Arnim'],
  ['SEPA BASISLASTSCHRIFT Stadtwerke Elsterfeld GmbH Abschlag 11/2026', 'Stadtwerke Elsterfeld GmbH'],
  ['LASTSCHRIFT IM AUFTR.V. WEG Am Kanalbogen 7 Hausgeld', 'WEG Am Kanalbogen 7'],
  ['EC-GAA/POS Baumarkt Pohl 0815 Leipzig      DEU1 Belegdatum 01.11.2026', 'Baumarkt Pohl'],
])('reads the counterparty after the booking type in "%s"', async (text, counterparty) => {
  expect(await readBooking(text)).toMatchObject({ counterparty })
})

test.each([
  `ÜBERWEISUNG (DIRECT BANKING Maler Timo Haas / ${TENANT_IBAN} Treppenhaus`,
  `DAUERAUFTRAG (AUSFÜHRUNG) EMPFAENGER Maler Timo Haas IBAN ${TENANT_IBAN} BIC BYLADEM1001 Order-Nr. 0007 VERWENDUNGSZWECK Treppenhaus`,
])('splits the outgoing transfer "%s" at its IBAN', async (text) => {
  expect(await readBooking(text)).toMatchObject({ counterparty: 'Maler Timo Haas', counterpartyIban: TENANT_IBAN, remittance: 'Treppenhaus' })
})

test('moves the booking type and the references out of the text', async () => {
  const booking = await readBooking('LASTSCHRIFT Stadtkasse Leipzig Grundsteuer KUNDENREFERENZ E-1 MANDATSREFERENZ M-2 GLAEUBIGER-ID DE98ZZZ099999 99999')
  expect(booking).toMatchObject({
    remittance: 'Stadtkasse Leipzig Grundsteuer', bookingKind: 'LASTSCHRIFT', endToEndId: 'E-1', mandateId: 'M-2', creditorId: 'DE98ZZZ09999999999',
  })
})

test('reads no counterparty from a fee', async () => {
  expect(await readBooking('PREISE/ENTGELTE Kontoführung')).toMatchObject({ counterparty: null, remittance: 'PREISE/ENTGELTE Kontoführung' })
})

test('reads no counterparty from a similar text in another layout', async () => {
  expect(await bookingsIn('Datum;Verwendungszweck;Betrag\n02.11.2026;GUTSCHRIFT AUS ABRECHNUNG;95,00\n')).toMatchObject([{ counterparty: null }])
})
