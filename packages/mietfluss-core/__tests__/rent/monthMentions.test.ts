import { mentionsIn, monthsMeant } from '../../src/rent/monthMentions'

it.each([
  ['Miete März', '2026-03'],
  ['MIETE FUER MAERZ 2026', '2026-03'],
  ['Märzmiete', '2026-03'],
  ['Mietzins Jänner', '2026-01'],
  ['October rent part 1', '2025-10'],
  ['Miete April', '2026-04'],
  ['Miete03/2026 Grundmiete 480,00', '2026-03'],
  ['KDU 04/26 31889//4962199', '2026-04'],
  ['Miete 3.2026', '2026-03'],
  ['Miete 2026-03', '2026-03'],
  ['Miete 03', '2026-03'],
  ['Miete 01.03.2026 - 31.03.2026', '2026-03'],
  ['Miete 02+03/2026', '2026-02 2026-03'],
  ['KdU 12/25-02/26', '2025-12 2026-01 2026-02'],
  ['Miete Dezember bis Februar', '2025-12 2026-01 2026-02'],
  ['Miete März plus Rest November', '2026-03 2025-11'],
  ['Rest November und Miete März', '2025-11 2026-03'],
  ['April Mai Juni', '2026-04 2026-05 2026-06'],
  ['Miete neu ab Januar 2026', ''],
  ['Vertrag vom 01.02.2026', ''],
  ['Marienstr. 3 Mainz, Julia Maier, Augustastr. 12', ''],
  ['Gebühr 3.25 EUR, Miete 950.00', ''],
])('reads "%s", booked in March 2026, as "%s"', (text, months) => {
  expect(monthsMeant(mentionsIn(text), '2026-03-02').join(' ')).toBe(months)
})
