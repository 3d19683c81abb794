/** What is recognisably not letting. */
export const PRIVATE_WORDS = {
  income: `
    gehalt*, *gehalt, lohn, *lohn, lohnzahl*, lohnabr*, bezüge*, *bezüge, monatsbezug, besoldung*, verdienst*, arbeitsentgelt, entgeltzahl*,
    ausbildungsverg*, pers nr, personalnr, personalnummer, pnr, tantieme*, abfindung*, weihnachtsgeld, urlaubsgeld, reisekosten*, spesen*,
    aufwandsentschäd*, sitzungsgeld*, übungsleiter*, minijob*, rente, *rente, renten*, pensions*, ruhegeld*, ruhegenuss*, versorgungsbez*,
    kindergeld*, familienbeihilfe*, kinderbetreuungsgeld*, elterngeld*, familiengeld*, mutterschaftsgeld*, pflegegeld*, krankengeld*,
    arbeitslosengeld, beihilfe*, klimabonus, dividende*, ertragsgutschr*, *einspeis*, eeg, photovoltaik*, salary, salaries, wage,
    wages, payroll, payslip, dividend*, alterspension*, witwenpension*, firmenpension*, betriebspension*, alg i, arbeitslosengeld i, pv,
    pv anlage, solar*, notstandshilfe*, kurzarbeitergeld*, übergangsgeld*, unterhaltsvorschuss*, ehrenamt*, aushilfe, taggeld*,
    hinterblieb*, witwengeld*, waisengeld*, altersversorg*, altersgeld*, betriebliche altersv*, *zulage, trennungsgeld*, wehrsold*,
    ehrensold*, vorruhestand*, altersteilzeit*, betreuungsgeld*, kinderzuschlag*, blindengeld*, verletztengeld*, ausgedinge*, altenteil*,
    milchgeld*, traubengeld*, agrarförder*, flächenprämie*, marktprämie*, erzeugungsanlage*, kwk, vollzeitpflege*, pflegekind*,
    tagespflege*, erziehungsbeitrag*, salär, salaris, salaire, loon, pensioen, ahv, fk, monatsentgelt*, nettoentgelt*, nettobezug,
    dienstwagen*, homeoffice*, hinterbl, bav, betr altersv*, versorg bez*, versorgungsleist*, versorgungsausgleich*, *tagegeld,
    gründungszuschuss*, lug`,
  /** Words for pay that a firm's rent can hold too. */
  earnings: `
    honorar*, *honorar, provision*, *vergütung, bonus, prämie, lektorat*, beratung*, dozent*, lehrauftrag*, gage, royalt*, lizenz*,
    consulting, freelance, retainer, expenses, entgelt, bezug, pension, *stunden, *stunde, stipendi*, scholarship*, entg, bafög`,
  transfer: `
    umbuchung*, übertrag, *übertrag, eigenübertr*, eigenerlag, kontoausgleich, *entnahme*, privateinlage*, tagesgeld*, festgeld*, sparen,
    *sparen, sparplan*, *sparplan, sparrate*, *sparrate, sparbeitr*, *sparbeitrag, sparbuch*, sparkonto*, sparvertrag*, ansparung*, depot*,
    wertpapier*, etf, fonds*, vermögenswirks*, vwl, riester*, rürup*, altersvorsorge*, notgroschen, savings, top up, own account, einlage,
    *einlage, einlagen, tilgungsersatz*, tilgungsträger*, ratenspar*`,
  /** Earnings passed on to the owner or a co-owner. */
  drawing: `
    *ausschüttung*, *überschuss*, gewinnanteil*, erbanteil*, erbteil*, miterbe*, auskehrung*, mietüberschuss*, mietausschütt*, mietauskehr*,
    mietauszahl*, mieteinnahm*, mietertr*`,
  savingsContract: 'bausparvertr*, bausparkonto*, bausparer',
  bankCharge: `
    entgeltabr*, entgeltabschl*, entgeltinfo*, kontoführung*, kontoentgelt*, kontogebühr*, kontopreis*, kontopaket*, grundpreis konto,
    buchungsposten*, buchungsentgelt*, kartengebühr*, kartenentgelt*, kartenpreis*, jahresentgelt*, bankgebühr*, bankspesen, abschluss,
    kontoabschluss*, rechnungsabschluss*, quartalsabschluss*, dispo, dispozins*, dispokredit*, dispositions*, dispositionskredit*,
    überziehungszins*, überziehungskredit*, kontokorrentzins*, kontokorrentkredit*, habenzins*, guthabenzins*, sparzins*, zinsgutschr*,
    zinsertr*, kapitalertrag*, kest, verwahrentgelt*, entgelt rücklastschrift, rücklastschriftgeb*, rücklastschriftentg*, auslandseinsatz*,
    overdraft*, account fee*, membership fee*, *überziehung*`,
  purchase: `
    kaufpreis*, *kaufpreis, kaufvertr*, grunderwerb*, grest, notar, notarin, notare, notariat*, notarkost*, notargeb*, notarrechn*,
    grundbuch*, grundschuldbest*, auflassung*, eintragungsgeb*, makler*, *courtage*, käuferprovision*, verkaufserlös*, vorfälligkeit*,
    purchase price, ablöse, *ablöse, abstandszahl*, verkäuferprovision*, verkaufsprovision*, wertgutachten*, wertermittl*, löschungsbewill*,
    verwalterzustimm*, reservierungsgeb*, immoest, vertragserricht*, ankauf*, vermittlungsprovision*, kaufnebenkost*, erwerbsnebenkost*`,
  ownHome: `
    eigenheim*, eigene wohnung, eigene whg, eigene etw, eigenes haus, eigennutz*, eigengenutz*, selbstgenutz*, selbst genutzt*,
    selbstbewohn*, selbst bewohnt*, privathaus*, privatwohnung*, wohnhaus privat, haus privat, unser haus, unsere wohnung, hauptwohnsitz*,
    zweitwohn*, zuhause, zu hause, daheim, own home, our home, our house, my home, dahoam, dehemm, dehoim, dahoim, derheem, bei uns,
    privatadresse, wohnsitz`,
  private: 'privat, private, personal',
  /** Bills that go to where someone lives. */
  residence: `
    hausrat*, haushaltsvers*, haushaltsstrom*, rundfunk*, orf beitrag, gez, gis, festnetz*, dsl, internet*, glasfaser*, hausnotruf*,
    haushaltshilfe*, putzhilfe*, putzfrau*, broadband`,
  privateBill: `
    einkommensteuer*, einkommenst, eink st, est, lohnsteuer*, kirchensteuer*, kirchenbeitrag*, kirchgeld*, solidaritäts*, umsatzsteuervor*,
    ums st, ust va, gewerbesteuer*, erbschaftst*, schenkungst*, kfz steuer*, kraftfahrzeugst*, hundesteuer*, hundeabgabe*, steuererstatt*,
    arbeitnehmerveranl*, bußgeld*, verwarn*, kfz vers*, kfz haftpfl*, autovers*, kraftfahrtvers*, *kasko*, privathaftpfl*, privat haftpfl*,
    tierhalter*, hundehaftpfl*, krankenvers*, krankenkasse*, pflegevers*, zahnzusatz*, lebensvers*, risikoleben*, rentenvers*, unfallvers*,
    berufsunfähig*, reisevers*, sterbegeld*, sozialvers*, kita*, kindergarten*, kinderkrippe*, hort, hortbeitrag*, elternbeitrag*,
    schulgeld*, essensgeld*, semesterbeitr*, studiengeb*, income tax, health insurance, car insurance, kv, pkv, bu, krankenzusatz*,
    sonderklasse, ganztag*, mittagsbetreuung*, elternverein*, hausrat*, haushaltsvers*, rundfunk*, orf beitrag, steuerberat*, steuererklär*,
    lohnsteuerhilfe*, privat rechtsschutz, privatrechtsschutz*, verkehrsrechtsschutz*, haushaltsscheck*, nießbrauch*, leibrente*,
    beitragsvorschreib*, pflichtbeitr*, kammerumlage*, kammerbeitr*, grundumlage*, tourismusabgabe*, tourismusbeitr*, kurabgabe*, kurtaxe*,
    restschuldvers*, restkreditvers*, ratenschutz*, ablebensvers*, kapital lv, kapitalleben*, kapitalvers*, friedhof*, grabpflege*`,
  hire: `
    mietwagen*, mietauto*, automiete, autovermiet*, fahrzeugmiete, miete fahrzeug*, leihwagen*, carsharing, *radmiete, miete fahrrad,
    bootsmiete, skimiete, saalmiete, instrumentenmiete, klaviermiete, geige, klavier, cello, router*, receiver*, laptop*, *schließfach*,
    safemiete, ferienhaus*, ferienwohnung*, fewo, camping*, liegeplatz*, kleingarten*, schrebergarten*, rental car, car rental, car hire,
    holiday home, parzelle*, gartenpacht*, jagdpacht*, landpacht*, ackerpacht*, wiesenpacht*, flurstück*, flst, ackerland, pferdebox*,
    boxenmiete, stallmiete, proberaum*, ferien*, *ferien, selfstorage, lagerbox*, chalet*, hütten*, *hütte, finca*, zeltplatz*,
    wohnmobilmiete, busmiete, standmiete, kostümmiete, anhängermiete, transporter*, hausboot*, strandkorb*, tennis*, padel, badminton,
    kegelbahn*, acker, weide, wiese, grünland*, weidepacht*, weinberg, rebfläche*, fischteich*, fischereipacht*, koppel, wea, windenergie*,
    windkraft*, windrad*`,
  support: `
    *unterhalt, unterhalts*, alimente, taschengeld*, haushaltsgeld*, haushaltskasse*, haushaltskonto*, haushaltsbeitrag*, wirtschaftsgeld,
    kostgeld, gemeinschaftskonto*, lebenshaltung*, allowance, pocket money, housekeeping`,
  household: `
    haushalt, einkauf*, einkäufe, lebensmittel*, geschenk*, *geschenk, geburtstag*, weihnacht*, ostern, hochzeit*, taufe, alles gute,
    urlaub*, *urlaub, reise, *reise, flug, flüge, hotel*, kino*, konzert*, theater*, *ticket*, pizza, essen gehen, abendessen, mittagessen,
    restaurant*, tanken, benzin, sprit*, fahrgemeinschaft*, fahrtkosten*, auslegen, ausgelegt, geliehen*, schulden, unterstützung*, spende*,
    mitgliedsbeitr*, mitgliedschaft*, vereinsbeitr*, abo, *abo, abonnement*, mobilfunk*, handy*, tarifrechnung*, netflix, spotify,
    streaming, fitness*, yoga*, nachhilfe*, *unterricht*, babysit*, *arzt*, physio*, brille*, rezept*, inspektion*, reifen*, lotto*,
    kleinanzeigen, flohmarkt*, kreditkarte*, gift, present, birthday, dinner, lunch, drinks, groceries, holiday*, vacation, trip,
    paying you back, pay back, payback, owe, subscription*, donation*, gym, förderbeitr*, patenschaft*, jahresspende, boot*, segel*, pferd*,
    reitbeteil*, hund, hunde*, katze*, futter*, stammtisch*, kegel*, skat, chor, familienabo, handyvertrag*, zeitung*, bier, wein, kaffee*,
    party, feier*, ausflug*, festival*, jga, kurs, *kurs, training*, führerschein*, wichtel*, patengeld*, *tippgemeinschaft*, kaffeekasse*,
    klassenkasse*, mannschaftskasse*, urlaubskasse*, reisekasse*, vereinskasse*, carpool*, mitfahr*, benzingeld*, tankgeld*, fahrgeld*,
    eiergeld*, musikstunde*, reitstunde*, heu, pony*, einstellgebühr*, essen, verpflegung*, gitarre*`,
  /** Private, unless a flat is named: families pay each other's rent. */
  family: 'mama, papa, mutti, vati, oma, opa, enkel*, kinder, studium, mum, mom, dad',
  cashDeposit: 'bareinzahl*, bargeldeinzahl*, einzahlung, bar erhalten, cash deposit',
  card: `
    kartenzahl*, kartenumsatz*, karteneinsatz*, kartenverfüg*, karte nr, kaufumsatz, debitk, debitkarte*, girocard, maestro, mastercard,
    visa, kontaktlos, apple pay, google pay, folgenr, elv, ccrd, sagt danke, bargeld*, barauszahl*, barabheb*, barbeheb*, geldautomat*,
    bankomat*, gaa, atm, card payment, cash withdrawal`,
}
