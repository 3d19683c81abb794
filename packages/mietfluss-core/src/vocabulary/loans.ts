/** What lenders and borrowers write. A bank's label for printed interest or repayment belongs in `interest` or `principal`. */
export const LOAN_WORDS = {
  loan: `
    *darlehen*, *darlehn*, *darl, *kredit, kreditrate*, kreditkonto*, kreditkto, kreditnr, kreditnummer, kreditvertr*, kreditrückz*,
    kredittilg*, kreditzins*, finanzierung*, annuität*, pauschalrate*, abstattung*, kapitaldienst, loan*, annu, annuit, dl, darlnr, z t,
    leistungsrate*, schuldendienst*`,
  mortgage: `
    baufinanz*, baufi, baudarl*, baukredit*, baugeld, bauspardarl*, *hypothek*, hypo, hyp, immobiliendarl*, immobilienkredit*,
    immobilienfinanz*, immokredit*, immodarl*, immofinanz*, wohnbaudarl*, wohnbaukredit*, wohnbaufinanz*, wohnungsbaudarl*, wohnkredit*,
    wohnungskredit*, wohndarl*, wohnraumdarl*, hauskredit*, hausdarl*, hausfinanz*, annuitätendarl*, modernisierungsdarl*,
    modernisierungskredit*, sanierungsdarl*, sanierungskredit*, förderdarl*, förderkredit*, landesdarl*, wohnbauförder*, vorausdarl*,
    forwarddarl*, zwischenkredit*, zwischenfinanz*, vorfinanzierung*, anschlussfinanz*, grundschulddarl*, realkredit*, mortgage*, home loan,
    kfw, baufinanz, wohnungsfinanz*, objektfinanz*, objektdarl*, immobiliar*, kaufpreisfinanz*, energieeffizient*, wohneigentumsprog*,
    *baufi, *baufinanz*, *baudarl*, modernisierungsförder*, wohnraumförder*, sanierungsförder*, umbaudarl*, umbaukredit*, renovierungsdarl*,
    renovierungskredit*, wohnungskauf*, hauskauf*, immobilienkauf*, wbf`,
  interest: `
    *zins, *zinsen, zinsanteil*, zinsbetrag, zinszahl*, zinsrate*, zinsleist*, zinsbelast*, kreditzins*, zi, zs, zns, sollz, interest,
    sollzins, sollzinsen, zinsen*, zinsvorschr*, zinseinzug*, zinsforder*`,
  /** On an overdraft, unless a loan is named. */
  debitInterest: 'sollzins, sollzinsen',
  principal: `
    *tilgung*, tilg, tilgg, tlg, til, kredittilg*, kapital, kapitalanteil*, kapitalrate*, amortis*, principal, repayment, abtrag,
    abtragung*, kapitalrückz*, kapitaltilg*`,
  specialRepayment: `
    sondertilg*, sonderzahlung*, sondertlg, außerplanmäßig*, apl tilg*, vorzeitige*, teilrückzahlung*, teiltilgung*, ablösung*,
    restschuldablös*, extra repayment, special repayment, early repayment, overpayment`,
  instalment: `
    rate, raten, monatsrate*, quartalsrate*, leistung, leistungen, leistungsrate*, instalment*, installment*, *leistung, *rate`,
  /** "Rate inkl. Zinsen" is more than interest. */
  including: 'inkl, incl, inklusive, einschl, einschließlich, samt, davon, including',
  payout: '*auszahlung*, *valutierung*, valuta, zuzählung*, payout, disbursement',
  consumerCredit: `
    ratenkredit*, privatkredit*, konsumkredit*, konsumentenkredit*, verbraucherkredit*, sofortkredit*, kleinkredit*, anschaffungsdarl*,
    anschaffungskredit*, rahmenkredit*, abrufkredit*, onlinekredit*, autokredit*, autocredit*, autodarl*, autofinanz*, kfz finanz*,
    kfz kredit*, kfz darl*, fahrzeugfinanz*, fahrzeugkredit*, möbelkredit*, küchenfinanz*, ratenkauf*, *leasing*, easycredit,
    studienkredit*, studiendarl*, bildungskredit*, bafög*, car loan, personal loan, student loan, privatdarl*, zielfinanz*, ballonfinanz*,
    ballonkredit*, schlussrate*, wegefinanz*, wunschkredit*, komfortkredit*, persönlicher kredit, allzweck*, barkredit*, minikredit*,
    expresskredit*, konsumfinanz*, warenkredit*, warenfinanz*, nullprozent*, teilzahlungskauf*, praxisdarl*, praxisfinanz*, praxiskredit*,
    betriebsmittel*, betriebsmittelkredit*, investitionskredit*, investitionsdarl*, existenzgründ*, gründerkredit*, firmenkredit*,
    geschäftskredit*, solarkredit*, *wagenkredit*, *wagenfinanz*, motorradfinanz*, bootskredit*, bootsfinanz*, bootsdarl*,
    instrumentenkredit*, instrumentendarl*, maschinenfinanz*, maschinenkredit*, maschinendarl*, gerätefinanz*, agrarkredit*, agrardarl*,
    betriebskredit*, betriebsdarl*, gewerbekredit*, unternehmerkredit*, geschäftsdarl*, praxisübern*, praxisgründ*, meisterbafög,
    aufstiegsbafög, erp kredit, schnellkredit*`,
  /** The purpose of a business loan. A tenant's payment may name the same things. */
  business: `
    praxis*, kanzlei*, ordination*, betrieb, firma, geschäft, werkstatt*, stall, *stall, stallbau*, landwirtschaft*, pv, photovoltaik*,
    solar*, pv anlage`,
  consumerGoods: `
    auto, pkw, kfz, fahrzeug*, motorrad*, wohnmobil*, wohnwagen*, e bike, ebike, möbel*, sofa, fernseher, car, küche, küchenkauf*,
    autokauf*, gebrauchtwagen*, neuwagen*, smartphone*, iphone, notebook*, elektronik*, roller, maschine, maschinen*, traktor*, lkw,
    firmenwagen*, praxiseinricht*, praxisausstatt*, camper, caravan*, *wagen, *fahrzeug*, transporter, sprinter, anhänger, vw, audi, bmw,
    skoda, opel, tesla, toyota, passat, fahrrad, lastenrad, pedelec, quad, klavier, flügel, instrument*, ultraschall*, röntgen*,
    betriebsausstatt*, ladeneinricht*, reisemobil*, *schlepper, *traktor*, landmaschine*, mähdrescher*, radlader*, *bagger, *stapler,
    praxisgerät*`,
}

/** Beside a figure in a loan booking, even a single letter is a label. */
export const PART_LABELS = { interest: `${LOAN_WORDS.interest}, z, zin, int`, principal: `${LOAN_WORDS.principal}, t, ti, kap` }
