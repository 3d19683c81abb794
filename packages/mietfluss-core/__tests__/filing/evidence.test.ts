import { presentable, typedStreet } from '../../src/evidence/addresses'
import { findReferences } from '../../src/evidence/numbers'
import { readParty, sameName } from '../../src/evidence/parties'
import { readWording, toGist } from '../../src/evidence/wording'
import { fold, listed } from '../../src/evidence/words'
import { TEXT_WORDS } from '../../src/vocabulary'
import { CODE_WORDS } from '../../src/vocabulary/codes'
import { PARTY_WORDS } from '../../src/vocabulary/parties'

const read = (text: string) => readWording(toGist(text))

test.each(['Müller', 'MUELLER', 'Muller', 'Mu\u0308ller'])('%s folds to one spelling', (name) => {
  expect(fold(name)).toBe('muller')
})

test('each term of the vocabulary is letters, with a star at most at either end', () => {
  const terms = Object.values({ ...TEXT_WORDS, ...PARTY_WORDS, ...CODE_WORDS }).flatMap(listed)
  expect(terms.filter((term) => !/^\*?[a-z]+( [a-z]+)*\*?$/.test(term))).toEqual([])
})

test('a compound that one topic lists does not thereby stop being rent', () => {
  const { hire: _hire, landlordCost: _meters, buildingCost: _tanks, ...others } = TEXT_WORDS
  const compounds = Object.values(others).flatMap(listed).filter((term) => term.endsWith('miete'))
  expect(compounds.filter((term) => !read(term).topics.has('rent'))).toEqual([])
})

test('no two vocabularies share the name of a topic', () => {
  const topics = [TEXT_WORDS, PARTY_WORDS, CODE_WORDS].flatMap(Object.keys)
  expect(new Set(topics).size).toBe(topics.length)
})

test.each([
  ['Kaltmiete', 'rent'], ['MIETZINS JAENNER', 'rent'], ['Miete03/26', 'rent'], ['Meite', 'rent'], ['Kosten der Unterkunft', 'rent'],
  ['Haus geld', 'fee'], ['GuthabenNebenkosten', 'utilities'], ['NK-Abr. 2025', 'statement'], ['Wohngebaudeversicherung', 'buildingCost'],
  ['Kauzion 3', 'deposit'], ['KAUCION 2', 'deposit'], ['Nebenksoten', 'utilities'], ['Hauszins', 'rent'],
  ['Rg 5890 Treppenhaus', 'landlordCost'], ['Sofortdarl. 448120', 'loan'],
])('"%s" speaks of %s', (text, topic) => {
  expect([...read(text).topics.keys()]).toContain(topic)
})

test.each([
  ['Rente', 'rent'], ['Mietwagen', 'rent'], ['Present for our parents', 'rent'], ['rental car', 'rent'], ['Mietzins', 'interest'],
  ['Dispositionskredit', 'loan'], ['Herr Müller', 'buildingCost'], ['Niederschlagstraße 4', 'buildingCost'],
])('"%s" does not speak of %s', (text, topic) => {
  expect([...read(text).topics.keys()]).not.toContain(topic)
})

test.each([
  ['MIETE LINDENSTR.12', 'Lindenstraße 12'], ['Hausgeld Karl-Marx-Str. 7a WE 3', 'Karl-Marx-Straße 7a'], ['Miete Berliner Str. 5', 'Berliner Straße 5'],
  ['GRUNDSTEUER AN DER ALTEN FAEHRE 3', 'An der Alten Faehre 3'], ['Vorschreibung Fasaneng. 7/4', 'Fasanengasse 7'],
  ['WEG Uferweg 18 c/o Kontor', 'Uferweg 18'], ['WEG Uferweg 12-14', 'Uferweg 12-14'], ['Miete Alte Poststraße 9', 'Alte Poststraße 9'],
  ['Miete Straße des Friedens 8', 'Straße des Friedens 8'], ['GRUNDSTEUER ALLEE DER KOSMONAUTEN 12', 'Allee der Kosmonauten 12'],
])('"%s" names %s', (text, address) => {
  expect(presentable(typedStreet(text)!.spelled)).toBe(address)
})

test.each([
  ['Miete WE 03', { number: '3' }], ['Whg. Nr. 12', { number: '12' }], ['Stg.2 Top 11', { number: '11' }],
  ['Wohnung 2. OG links', { floor: '2', side: 'l' }], ['WE 4 1. OG', { number: '4', floor: '1' }], ['TG-Stellpl. 15', { parking: '15' }],
  ['Miete Wohnung 03/26', null], ['Miete Fasanengasse 7/2/14', { number: '14' }],
])('"%s" names the unit %j', (text, unit) => {
  expect(read(text).unit).toEqual(unit)
})

test.each(['Wohn.Eig.Gem.', 'Eig.Gem.', 'WohnungsEG', 'ETW-Gemeinschaft', 'GWE'])('"%s Lindenstr. 12" is an owners\' association', (prefix) => {
  expect([...readParty(`${prefix} Lindenstr. 12`).topics.keys()]).toContain('association')
})

test('references are neither dates nor amounts', () => {
  expect(findReferences('KZ 5.0100.957196.9 per 30.05.2026 05/2026 2025/26 Tilgung 1.049,12 Kd 1184')).toEqual(['501009571969', '1184'])
})

test.each([
  ['ALBERS, JONAS', true], ['Dr. Jonas Albers', true], ['J. Albers', true], ['Jonas und Eva Albers', true], ['JONAS ALBE', true],
  ['Eva Albers', false], ['Albers', false],
])('"%s" is Jonas Albers: %s', (name, same) => {
  expect(sameName(readParty(name), readParty('Jonas Albers'))).toBe(same)
})
