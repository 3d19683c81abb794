import { OWN_IBAN, TENANT_IBAN } from './files'

export const HEADERLESS_FILES = {
  targobank: `\
02.11.2026;Gutschrift   Jonas Albers   ${TENANT_IBAN}   Miete November;;1450,00;;;'${OWN_IBAN}'
16.11.2026;Lastschrift   Stadtkasse   Grundsteuer   E-1   DE98ZZZ09999999999   M-2;-58,40;;;;'${OWN_IBAN}'
`,
  raiffeisen: `\
02.11.2026;"Auftraggeber: Jonas Albers Zahlungsreferenz: Miete November IBAN Auftraggeber: ${TENANT_IBAN} BIC Auftraggeber: BYLADEM1001";03.11.2026;1450,00;EUR;02.11.2026 08:00:01:123
16.11.2026;"Zahlungsempfänger: Stadtkasse Verwendungszweck: Grundsteuer Mandat: M-2";17.11.2026;-58,40;EUR;16.11.2026 04:10:00:000
`,
  bawag: `\
AT611904300234573201;Miete November      VD/000000041 BYLADEM1001 ${TENANT_IBAN} Jonas Albers;02.11.2026;03.11.2026;+1.450,00;EUR
`,
}
