import { addMonths, yearOf } from '@mietfluss/core/calendar'
import {
  cardPayment, digits, directDebit, inventIban, monthFigure, monthName, OWNER, pick, printedSplit, type SampleAccount, standingOrder, type Story,
  transfer,
} from './payments'

export const HOUSE_BANK = { name: 'Elsterfelder Bank', blz: '92055010' }
const RENT_IBAN = inventIban('Mietkonto', HOUSE_BANK.blz)
const PRIVATE_IBAN = inventIban('Girokonto', HOUSE_BANK.blz)
const SURPLUS_CENTS = 90_000

const LOANS = [
  { lender: HOUSE_BANK.name, number: '6808214455', street: 'Lindenhofstraße 12', debtCents: 11_240_000, ratePct: 1.85, cents: 48_000 },
  { lender: HOUSE_BANK.name, number: '6808598710', street: 'Quittenweg 3', debtCents: 24_960_000, ratePct: 2.1, cents: 105_000 },
  { lender: 'Auenland Hypothekenbank AG', number: '6866994393', street: 'Am Kanalbogen 7', debtCents: 9_580_000, ratePct: 3.45, cents: 44_500 },
]
const SHOPS = ['REWE Markt GmbH', 'EDEKA', 'Lidl sagt Danke', 'dm-drogerie markt', 'ALDI SAGT DANKE', 'ARAL Station', 'Kranich-Apotheke', 'Thalia']

/** Three tenants pay like clockwork. From the month in which the sample is first shown, one pays in two parts and one a month late. */
const rents: Story = ({ month, age }) => [
  standingOrder(1, age < -9 ? 91_000 : 96_000, 'Jonas Wendelin', `Miete Lindenhofstraße 12, WE 5, Kaltmiete ${age < -9 ? 720 : 770} + NK 190`),
  standingOrder(1, age < -11 ? 108_000 : 110_000, 'Anna und Paul Rehbaum', `Miete Quittenweg 3 EG, Kaltmiete 860 + NK ${age < -11 ? 220 : 240}`),
  standingOrder(3, 83_000, 'Helga Tannhoff', 'Miete Quittenweg 3, 1. OG, Kaltmiete 650 + NK 180'),

  age < -15 && standingOrder(2, 81_000, 'Mira Falkenrath', 'Miete Am Kanalbogen 7, WE 11'),
  age === -13 && transfer(12, -193_160, 'Mira Falkenrath', 'Rückzahlung Mietkaution inkl. Zinsen'),
  age === -15 && transfer(18, 207_000, 'Lea Brandhorst', 'Kaution Am Kanalbogen 7, WE 11'),
  age >= -14 && age < 0 && transfer(1, 87_000, 'Lea Brandhorst', `Miete ${monthName(month)} Am Kanalbogen 7, WE 11`),
  age >= 0 && transfer(1, 50_000, 'Lea Brandhorst', `Miete ${monthName(month)}, Rest folgt`),
  age > 0 && transfer(2, 37_000, 'Lea Brandhorst', `Restmiete ${monthName(addMonths(month, -1))}`),

  age !== 0 && transfer(2, 63_000, 'Tobias Kranefeld', `Miete ${monthFigure(addMonths(month, age < 0 ? 0 : -1))} Quittenweg 3 DG`),
]

const settlements: Story = ({ month, number }) => {
  const text = `Betriebskostenabrechnung ${yearOf(month) - 1}`
  return [
    number === 6 && transfer(12, 6000 + pick(`Wendelin ${month}`, 9000), 'Jonas Wendelin', `Nachzahlung ${text}`),
    number === 6 && transfer(17, 11_000 + pick(`Rehbaum ${month}`, 12_000), 'Anna und Paul Rehbaum', `Nachzahlung ${text}`),
    number === 6 && transfer(10, -3000 - pick(`Tannhoff ${month}`, 6000), 'Helga Tannhoff', `Guthaben ${text}`),
  ]
}

const loans: Story = (month) => LOANS.map((loan) =>
  directDebit(1, -loan.cents, loan.lender, `Darlehen ${loan.number} ${loan.street} ${printedSplit(loan, month)}`, {
    iban: inventIban(loan.number),
    mandate: loan.number,
  }))

const runningCosts: Story = ({ month, number, age }) => {
  const quarter = `${Math.ceil(number / 3)}. Quartal`
  const propertyTax = (cents: number, town: string, street: string): ReturnType<Story>[number] => number % 3 === 2
    && directDebit(15, cents, `Stadtkasse ${town}`, `Grundsteuer ${quarter} ${street}, Kassenzeichen ${digits(street, 9)}`, { mandate: street })
  return [
    directDebit(3, age < -11 ? -25_500 : -26_800, 'WEG Lindenhofstraße 12', `Hausgeld ${monthFigure(month)} WE 5`),
    directDebit(3, age < -5 ? -22_000 : -23_500, 'WEG Am Kanalbogen 7', `Hausgeld ${monthName(month)} ${yearOf(month)} WE 11`),
    directDebit(5, -23_200, 'Seenland Energie GmbH', 'Abschlag Gas Quittenweg 3, Vertrag 51743713'),
    directDebit(7, -9600, 'Wasserverband Pleißenaue', 'Abschlag Wasser/Abwasser Quittenweg 3'),
    number % 3 === 1 && directDebit(20, -7860, 'Abfallservice Neuseenland', `Abfallgebühr ${quarter} Quittenweg 3`),
    propertyTax(-5840, 'Leipzig', 'Lindenhofstraße 12'),
    propertyTax(-4975, 'Leipzig', 'Am Kanalbogen 7'),
    propertyTax(-14_230, 'Markkleeberg', 'Quittenweg 3'),
    number === 3 && directDebit(2, -71_362, 'Saxonia Feuerkasse VVaG', `Wohngebäudeversicherung ${yearOf(month)} Quittenweg 3`),
  ]
}

const repairs: Story = ({ month, number, age }) => {
  const invoice = `Rechnung ${digits(month, 5)}`
  return [
    number === 10 && transfer(13, -22_610, 'Sanitär Quellmalz GmbH', `${invoice} Heizungswartung Quittenweg 3`),
    number === 9 && transfer(21, -9953, 'Schornsteinfeger Uwe Glutmann', `${invoice} Quittenweg 3`),
    age === -15 && transfer(22, -89_050, 'Malerbetrieb Buntrock & Sohn', 'Rechnung 312 Malerarbeiten Am Kanalbogen 7'),
    age === -8 && transfer(23, -61_285, 'Dachbau Firstenau', 'Rechnung 3123 Dachrinne Quittenweg 3'),
    age === -3 && transfer(9, -18_445, 'Elektro Funkenau', 'Rechnung 7741 Reparatur Durchlauferhitzer Lindenhofstraße 12'),
  ]
}

const household: Story = ({ month, number }) => [
  transfer(25, 322_542, 'Lichtblatt Verlag GmbH', `Lohn/Gehalt ${monthFigure(month)} Pers.-Nr. 27993`),
  standingOrder(20, SURPLUS_CENTS, OWNER, 'Übertrag Girokonto', { iban: RENT_IBAN }),
  standingOrder(1, -114_500, 'Wohnungsgenossenschaft Auwaldblick eG', 'Miete Pirolsteig 9'),
  standingOrder(21, -180_000, OWNER, 'Umbuchung Tagesgeld'),
  directDebit(5, -50_000, 'DekaBank', `Sparplan Depot 2084966493 ${monthFigure(month)}`),
  directDebit(11, -4795, 'Telekom Deutschland GmbH', `Festnetz Vertragskonto 7988597630 RG ${digits(month, 10)}`),
  directDebit(15, -8100, 'E.ON Energie Deutschland', `Abschlag Strom ${monthFigure(month)} VK 6724473080 Pirolsteig 9`),
  directDebit(22, -1399, 'Netflix', 'Netflix Monatsabo'),
  number % 3 === 2 && directDebit(15, -5508, 'Rundfunk ARD, ZDF, DRadio', 'Rundfunkbeitrag Beitragsnr. 319696630'),
  ...[2, 6, 9, 13, 16, 19, 23].map((day) => {
    const seed = `${month}-${day}`
    return cardPayment(day + pick(seed, 3), -900 - pick(seed, 11_000), SHOPS[pick(`shop ${seed}`, SHOPS.length)] ?? '', 'Kartenzahlung girocard')
  }),
]

/** Two flats in Leipzig and a three-family house, with the owner's private account beside the rent account. */
export const PORTFOLIO: SampleAccount[] = [
  {
    name: 'Mietkonto',
    iban: RENT_IBAN,
    openingCents: 618_437,
    story: (month) => [
      ...[rents, settlements, loans, runningCosts, repairs].flatMap((story) => story(month)),
      standingOrder(20, -SURPLUS_CENTS, OWNER, 'Übertrag Girokonto', { iban: PRIVATE_IBAN }),
    ],
  },
  { name: 'Girokonto', iban: PRIVATE_IBAN, openingCents: 402_615, story: household },
]
