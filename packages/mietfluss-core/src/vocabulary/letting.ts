/** What tenants, landlords and owners' associations write. The notation is that of `evidence/lexicon.ts`. */
export const LETTING_WORDS = {
  rent: `
    miete*, *miete, *mieten, miet, mietzins*, *mietzins, mietzahl*, mietanteil*, mietrate*, mietrest*, mietrückst*, mietschuld*, mietnachz*,
    mieterhöh*, mietanpass*, mietminder*, mietkürz*, mietdiff*, mieteinnahm*, mieteingang*, mieteinzug*, mietertr*, mietausschütt*,
    mietauszahl*, mietauskehr*, mietüberschuss*, mietabrechn*, mietpool*, mietgarantie*, mietkosten*, mietbetrag*, mietpreis*, mietentgelt*,
    mietvorschreib*, mietforder*, mietbeitrag*, mietgeld, mietvertr*, mietverh*, mietw, mtmiete, pacht, *pacht, pachtzins*, pachtzahl*,
    nutzungsentgelt*, nutzungsentschädig*, nutzungsgebühr*, benützungsentgelt*, wohnungszins, monatszins, zimmergeld, wohnkosten*, kdu,
    kduh, kosten der unterkunft, kosten d unterkunft, kosten für unterkunft, unterkunftskosten, bedarfe für unterkunft,
    unterkunft und heizung, rent, rents, rental, lease, kira, kirasi, affitto, alquiler, loyer, czynsz, chirie, huur, kirija, unterkunft,
    unterbringung*, hauszins, wohnzins, bestandzins, bestandszins, quartiergeld, wohnungsgeld, garagengeld, garagenzins, stellplatzgeb*,
    bruttokalt, bruttowarm, housing, garagenmiete, zimmermiete, ladenmiete, restmiete, teilmiete, dauernutzung*, nutzungsvertrag*,
    eigentümerauszahl*, auszahlung eigentümer, eigentümerabrechn*, eigentümerausschütt*, hauseigentümerabr*, mte, najem, najemne, wynajem,
    stanarina, najam, lakber, orenda, arenda, aluguel, enoikio, hyra, husleje, standortmiete, *flächenmiete, gestattungsentgelt*,
    gestattungsvertrag*, werbefläche*, antennenstandort*, mobilfunkstandort*, mitee, asylblg, lfu, nettokalt*, mieternummer, mieter nr,
    mietbeihilfe*, wohnbeihilfe*, mietzuschuss*, anmietung*, alberlet, mietviertel, mietdrittel, miethälfte`,
  /** Any other compound of it. Money out for one is usually a hire charge. */
  rentCompound: 'miet*',
  /** Rent, where a prepayment stands beside it. */
  baseRent: 'km, gm, nkm, hmz, kalt, cold',
  dwelling: `
    wohnung, wohnung*, *wohnung, whg, whng, wohng, wohn, we, wohneinheit*, einheit, app, apt, apartment*, appartement*, appartment*,
    *apartment, top, stiege, garconniere, studio, maisonette, penthouse, souterrain, mansarde, zimmer, *zimmer, wg, bude, etw, eg, og, dg,
    ug, *geschoss, parterre, hochparterre, etage, stock, hinterhaus, vorderhaus, seitenflügel, dhh, doppelhaushälfte, reihenhaus, laden,
    ladenlokal*, ladenfläche*, geschäftslokal*, geschäftsräume, gewerbeeinheit*, gewerbefläche*, gewerberäume, büro, büroräume, bürofläche*,
    praxisräume, lagerraum, lagerhalle, lagerfläche*, halle, atelier, flat, room, unit, premises, stg, ve, ladenmiete, ground floor, warm,
    kalt, wohnen, se nr, zi, einlieger*, elw, häuschen, häusl, häusle, bungalow, remise, scheune, werkstatträume, gastwirtschaft, lokal,
    logement, woning, kamer, mieszkanie, daire, keller, kellerraum*, lager, *räume, hobbyraum*, abstellraum*, unterrichtsraum*, büroraum*,
    gewerberaum*, kundenbüro*, *haushälfte, doppelhaus, monteurhaus, floor, *whg, *bude, ap, stadel, schuppen`,
  room: 'zimmermiete, zimmergeld, room, zi, *zimmer',
  commercialUnit: 'laden, ladenlokal*, ladenmiete, lokal, geschäftslokal*, gewerbe*, büro*, praxis*, werkstatt*, halle, atelier, kiosk',
  parking: `
    garage, garagen, *garage, garagenmiete, tg, stellplatz*, *stellplatz, stellpl, stpl, stellplätze, parkplatz*, carport*, abstellplatz*,
    duplexparker, parkbox, parking, sp, apl, tgs, tg platz, garag, garasch*, garaasch*, einstellplatz*, unterstellplatz*, gar, box,
    stellplatzgeb*, garagenbox*, *parkplatz*, *abstellplatz*, parkpl, parkfläche*, parkbucht*, doppelparker, tiefgar*, autoplatz*,
    stellfläche*, wohnwagenplatz*, *garagenplatz*, unterstell*, winterlager*, winterquartier*, winterplatz*, scheunenplatz*, stadelplatz*,
    hallenplatz*, hofplatz*, lagerplatz*, wohnmobilplatz*, motorradplatz*, unterstand*`,
  utilities: `
    *nebenkost*, nebenk, nk, nka, nkv, nkvz, *betriebskost*, betriebsk, betr kosten, bk, bka, bkv, bkvz, beko, *heizkost*, heizk, hk, hka,
    hkv, hkvz, hzk, umlage, umlagen*, utilities, utility, bills, service charge*, ancillary cost*, charges, servicekosten, spese, nebenko,
    nebenkst, betriebsko, betr k`,
  prepayment: `
    *vorauszahl*, *vorauszahlung*, vorausz, vz, nkv, nkvz, bkv, bkvz, hkv, hkvz, *akonto*, *aconto*, *vorschuss*, *vorschüsse, *pauschale,
    *abschlag*, advance, prepayment`,
  statement: `
    *abrechnung*, *abrechn, *abrech, abr, abrg, *kostenabr, jahresabr, nka, bka, hka, *guthaben*, abrechnungsspitze, nachschuss*,
    nachverrechnung*, statement, settlement, reconciliation, ergebnis, *geldabr, guth, abrechnungsergebnis*, decompte, afrekening,
    conguaglio, rozliczenie, endabr, fehlbetrag*, wirtschaftsjahr*, unterdeckung*, überdeckung*`,
  credit: '*guthaben*, gutschrift*, guth',
  backPayment: '*nachzahl*, nachz, nz, *nachforder*, back payment, balance, nachzlg, nachzhlg, nachtrag*, *kostennachz, nachford',
  share: `
    anteil*, *anteil, mietanteil*, hälfte, *hälfte, halbe, halber, drittel, wg, wohngemeinschaft, mitbewohner*, mein teil, meine hälfte,
    share, half, my part, flatshare, flatmate, mietviertel, mietdrittel, miethälfte, part of`,
  /** One of a single payer's two transfers a month. `readWording` also raises it for "1. Hälfte". */
  halfMonth: 'monatshälfte',
  sublet: 'untermiete*, untermietzins*, zwischenmiete*, sublet*',
  /** A payment that says nothing of the agreed amount. */
  irregular: `
    rest, restbetrag, restzahl*, restmiete, mietrest*, teilzahlung, teilbetrag, teilmiete, anzahlung, *rückstand*, *rückstände, mietschuld*,
    *minderung*, gemindert, *kürzung*, gekürzt, abzgl, abzüglich, abzug, minus, verrechn*, einbehalt*, anteilig*, ratenzahlung,
    nachträglich, *differenz*, *nachzahl*, nachz, *guthaben*, mahngebühr*, remaining, remainder, partial, arrears, less, pro rata, diff,
    abzahlung*, erstmal, vorerst`,
  rise: '*erhöhung*, *anpassung*, index*, staffel*, wertsicherung*, *zuschlag*, *aufschlag*, aufstockung*, increase',
  refund: `
    rückzahl*, *rückzahlung, rücküberw*, *erstattung*, erstatt, zurück, doppelt, doppelzahl*, zu viel, zuviel*, überzahl*, irrtüm*,
    fehlüberw*, retour, refund*, overpa*, paid twice`,
  returned: `
    retoure, rücklastschrift, rücklastschr, rücklast, rückbelastung*, rückbuchung*, rückgabe*, rückleitung*, rückrechnung, rückläufer,
    lastschriftrück*, wiedergutschrift, storno*, rls, mangels deckung, nicht eingelöst, *widerspruch, return, returned, reversal, unpaid`,
  deposit: `
    *kaution*, kaut, mietsicherheit*, sicherheitsleistung*, genossenschaftsanteil*, schlüsselpfand, deposit, bond, kauzion*, kaudion*,
    caution, mietkaut*, deponat*, depozito, cauzione, kaucja, fianza, pfand, *pfand, sicherheit`,
  /** Says that something is for a let property. */
  letting: `
    mieter, mieterin, mietern, mieters, mieterwechsel*, mieterwohn*, nachmieter*, vormieter*, vermietet*, vermietung, neuvermiet*,
    wiedervermiet*, mietwohn*, mietwhg, mietshaus*, miethaus*, mietobjekt*, mietimmobil*, mieteinheit*, zinshaus*, mehrfamilienhaus*, mfh,
    kapitalanlage*, anlegerwohnung*, anlageobjekt*, vorsorgewohnung*, renditeobjekt*, leerstand*, tenant*, rental flat, rental property,
    rental apartment, buy to let, tenancy, herrichtung*, wiederherrichtung*, vor einzug, nach auszug, mietsache*, mietstreit*, mietrecht*`,
  fee: `
    *hausgeld*, hausg, hg, hgv, *wohngeld*, wirtschaftsplan*, *erhaltungsrückl*, instandhaltungsrückl*, instandsetzungsrückl*,
    reparaturrückl*, reparaturfonds, rep fonds, wohnbeitrag*, eigentümerbeitrag*, weg beitrag, weg vorschuss, house money, maintenance fee*,
    hoa, condo fee*, wp, bewirtschaftungskost*, bewirtschaftungsvor*, lastenbeitrag*, hsg, hausgeldvz, wohnlast*, hauslast*,
    owners association*, homeowners*, association fee*, building fee*, strata, community fee*, reserve fund*, sinking fund*,
    lasten und kosten, woge`,
  reserve: '*rücklage*, reparaturfonds, rep fonds, reserve fund*',
  levy: `
    sonderumlage*, *sonderumlage, sonderuml, sondervorschreib*, sanierungsumlage*, liquiditätsumlage*, einmalvorschreib*, special levy,
    su, beschluss*`,
  /** Austria's word for any recurring charge: who is paid tells what for. */
  charge: '*vorschreibung*, vorschr, *rücklage*',
  ownersCommunity: 'weg, gdwe, wohnungseigent*, eigentümergem*, eigentümerkonto',
}
