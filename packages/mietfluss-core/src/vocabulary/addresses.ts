/** Endings that make a word a street, each with its abbreviations. */
export const STREET_ENDINGS = [
  ['straße', 'str', 'strase'], ['gasse', 'g'], ['platz', 'pl'], ['weg'], ['allee'], ['ring'], ['damm'], ['ufer'], ['chaussee'], ['gäßchen'],
  ['gässle'], ['gaßl'], ['gasserl'], ['pfad'], ['steig'], ['steige'], ['stieg'], ['stiege'], ['twiete'], ['kamp'], ['redder'], ['deich'], ['wall'], ['graben'],
  ['gürtel'], ['kai'], ['lände'], ['zeile'], ['promenade'], ['anger'], ['leite'], ['leiten'], ['halde'], ['höhe'], ['hang'], ['bogen'],
  ['winkel'], ['blick'], ['hof'], ['markt'], ['park'], ['garten'], ['feld'], ['wiese'], ['wiesen'], ['acker'], ['berg'], ['tal'], ['grund'],
  ['brücke'], ['esch'], ['brink'], ['siedlung'], ['koppel'], ['weide'], ['heide'], ['moor'], ['staden'], ['steg'], ['rain'], ['trift'],
  ['street'], ['road'], ['lane'], ['avenue'],
] as const

/** Words that begin a street's name: "Am Kanal 7". */
export const STREET_OPENERS = 'am, im, an, auf, in, zum, zur, beim, hinter, hinterm, unter, unterm, vor, vorm, aufm, achter, achtern, op, ob'

/** Words between such an opener and the name: "An der Alten Mühle 3". */
export const STREET_LINKS = 'der, den, dem, alte, alten, alter, neue, neuen, neuer, große, großen, kleine, kleinen, obere, oberen, untere, unteren, hohen, lange, langen, sankt'

/** The first two words of a street's name that has its type in front: "Straße des Friedens 8". */
export const STREET_PREFIXES = `
  straße der, straße des, straße d, str der, str des, str d, platz der, platz des, platz d, pl der, pl des, pl d, allee der, allee des, allee d`

/** Words that are followed by a number, or stand beside a name, without being a street or a name. */
export const FILLER_WORDS = {
  filler: `
    nr, nummer, no, für, fur, von, vom, bis, und, der, die, das, den, dem, des, mit, ohne, aus, bei, per, zum, zur, ab, lt, laut, gem,
    gemäß, plus, zzgl, sowie, ihr, ihre, ihrem, mein, meine, unser, unsere, herr, herrn, frau, familie, fam, sohn, tochter, monat*, mtl,
    lfd, laufend*, quartal*, vj, halbjahr*, jahr, jahres*, teil, objekt*, obj, haus, vertrag*, *vertrag, kunde*, kd, konto*, *konto, kto,
    *nummer, *zeichen, beleg*, referenz*, ref, programm, position, datum, uhr, fällig*, *beitrag, betrag, zahlung*, überweisung*,
    dauerauftrag*, lastschrift*, gutschrift*, sepa, iban, bic, eur, euro, ust, mwst, netto, brutto, km, neu, neue, links, rechts, mitte,
    oben, unten, hinten, vorne, danke, sorry, gruß, grüße, lg, vg, mfg, bitte, folgt, kommt, spät, verspätet, for, the, and, from, with,
    part, month*, payment, thanks, cold, echtzeit*, online, tan, securego, pushtan, chiptan, kred, kreditor, debitor, ma, mitarbeiter*, to,
    freigabe, basislastschrift, folgelastschrift, betreute*, anwesen, auftraggeber*, empfänger*, verwendungszweck*, zahlungsreferenz*,
    zahlungsgrund, einreicher, gläubiger*, mandat*, id, auftrag, schreiben, vereinbart, besprochen, wie, anbei, hallo, liebe, lieber,
    frohe*, entschuldigung, vergessen, leider, nochmal, erneut, sgb, alg, bg, bürgergeld, grundsicherung*, bescheid*, direktzahlung*,
    vermieter*, miele, erste, erster, zweite, zweiter, first, second`,
  month: `
    januar, jänner, january, jan, jän, februar, feber, february, feb, febr, märz, march, mär, mrz, april, apr, mai, may, juni, june, jun, juli,
    july, jul, august, aug, september, sept, sep, oktober, october, okt, oct, november, nov, dezember, december, dez, dec`,
}
