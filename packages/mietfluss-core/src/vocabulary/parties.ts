const PROPERTY_MANAGER = 'hausverw*, hausverwalt*, immobilienverw*, grundstücksverw*, liegenschaftsverw*, property management'
const STUDENT_HOUSING = 'studierendenwerk*, studentenwerk*, studentenwohnheim*, studentenheim*, wohnheim*'

/** What a counterparty's name says of it. */
export const PARTY_WORDS = {
  firm: `
    gmbh, ggmbh, mbh, gesmbh, ag, kg, kgaa, ohg, og, ug, se, eg, gbr, e k, e u, e v, ev, vvag, aör, partg*, co, inh, fa, firma,
    *gesellschaft, *genossenschaft, *verein, *verband, *stiftung, *betrieb, *betriebe, *service, *dienst, *dienste, *technik, *werk, *werke,
    *handel, *kasse, *zentrum, *studio, praxis, kanzlei, klinik*, universität*, söhne, ltd, limited, inc, llc, plc, bv, sarl, vertrieb*,
    *büro, *agentur, *institut, *amt, betreuer*, betreuung*, erwachsenenvertret*, rechtsanw*, nachlass*, caritas*, diakoni*, awo,
    lebenshilfe*, egen, gen, kdör, gmb, *kammer, *schule, *hochschule, *redaktion, *gruppe, *logistik, *hotel, *schaft, *verwaltung,
    *anstalt, bundes*, landes*, dienstleist*`,
  bank: `
    *bank, *banken, bankhaus, *sparkasse*, spk, ksk, ssk, haspa, naspa, sparda*, raiffeisen*, raiba, voba, vr, psd, diba, dkb, dsl, bawag*,
    unicredit, helaba, lbbw, nord lb, bayernlb, comdirect, rlb, bks, btv, *kreditinstitut*, *kreditanstalt*, *darlehenskasse*, *landesbank*,
    *kreditbank*, oberbank, erste, ing deutschland, hvb, olb, apobank, sparkassen*, ing`,
  mortgageLender: `
    *hypothek*, hyp, *hyp, hypo, *bodenkredit*, *pfandbrief*, *baufinanz*, *wohnbaubank*, kfw, kreditanstalt für wiederaufbau,
    *förderbank*, *aufbaubank*, *investitionsbank*, nrw bank, l bank, wibank, nbank, bayernlabo, *realkredit*, *baukredit*, *wohnkredit*,
    *immobilienkredit*, *immobilienbank*, *immobilienfinanz*, *grundkredit*, *kommunalkredit*, mortgage*`,
  buildingSociety: '*bauspar*, *bausparkasse*, lbs, bhw, schwäbisch hall, wüstenrot, badenia',
  consumerLender: `
    consumer*, targobank, teambank, easycredit, creditplus, consors finanz, cofidis, auxmoney, smava, klarna, younited, barclays,
    advanzia, hanseatic bank, ikano, swk bank, volkswagen*, vw bank, vw leasing, audi bank, bmw*, mercedes*, toyota*, renault*, rci,
    opel*, ford bank, stellantis*, porsche bank, skoda*, seat bank, hyundai*, *autobank*, auto bank, kraftfahrzeuggewerbe, *leasing*,
    bundesverwaltungsamt, autokredit*, autofinanz*, *ratenkredit*, *konsumkredit*, *teilzahlungsbank*, kfz*, financial services, mobility,
    raten*, *konsum*, car, auto, motor*, finance, *kredit, *credit, *kreditkarte*, cards, santander*`,
  association: `
    weg, gdwe, wohnungseigent*, *eigentümergem*, eigentümer gem*, eigentümerg, eigentumsgem*, eigent gem*, etg, miteigentümer*,
    gemeinschaft der wohnungs*, gem d wohnungs*, hausgemeinschaft*, hausgeldkonto, wohnanlage*, wohnungseigentum, wohnpark*,
    garagengemeinschaft*, hauskonto, hausinhabung*, teileigentümer*, eig gem*, wohnungseg, etw gemeinschaft*`,
  manager: `
    *verwaltung*, *verwalter*, verw, hv, immobilien*, immo, *treuhand*, *treuhänd*, realitäten*, liegenschaft*,
    grundbesitz, wohnbau*, wohnungsbau*, realkanzlei*, realbüro*, realverw*, anderkonto, wohnungsges*, residential,
    properties, estates, *hausverwalt*, *immobilien, immobilienkanzlei*, residential management, block management, hausmanagement*,
    wohnungsmanagement*, ${PROPERTY_MANAGER}`,
  /** The terms of `manager` that no other business uses. */
  propertyManager: PROPERTY_MANAGER,
  housingCompany: `
    *baugenossenschaft*, wohnungsgenossenschaft*, wohngenossenschaft*, bauverein*, wiener wohnen, vonovia, deutsche wohnen, leg wohnen,
    saga, degewo, gewobag, howoge, gewoba, gewofag, vivawest, sozialbau, ${STUDENT_HOUSING}`,
  studentHousing: STUDENT_HOUSING,
  welfare: `
    jobcenter*, job center, bundesagentur*, agentur für arbeit, arbeitsagentur, sozialamt*, sozialhilfe*, sozialreferat*, sozialbehörde*,
    soziales, grundsicherung*, wohngeldstelle*, wohngeldbehörde*, wohnbeihilfe*, kommunales center*, soziale dienste, sozialleistung*,
    sozialagentur*, asyl*, ausländeramt*, jugendamt*, eingliederungshilfe*, landschaftsverband*, mindestsicherung*, soz, sozialverw*,
    sozialhilfeverb*, sozialkasse*, sozialzentrum*, wohnungsamt*, wohnungshilfe*, flüchtling*, migration*, bundesagentur für arbeit,
    jobagentur*, kreisagentur*`,
  municipality: `
    stadt, stadtkasse*, *stadtkasse, stadtverwaltung*, stadtgemeinde*, stadtamt*, stadtsteuer*, stadtkämmerei*, *hauptstadt, hansestadt,
    kreisstadt, universitätsstadt, gemeinde, *gemeinde, gemeindekasse*, *gemeindekasse, gemeindeverwaltung*, gemeindeamt*,
    verwaltungsgemeinschaft*, amt, amtskasse*, magistrat*, steueramt*, steuerkasse*, kämmerei, landkreis*, kreis, kreiskasse*,
    kreisverwaltung*, landratsamt*, bezirksamt*, bezirkshauptmann*, *hauptkasse*, finanzamt*, finanzkasse*, finanzverwaltung*`,
  /** Collects property tax only in the city states, and says so. */
  taxOffice: 'finanzamt*, finanzkasse*, finanzverwaltung*',
  incomePayer: `
    familienkasse*, rentenvers*, renten service, rentenservice, pensionskasse*, pensionsvers*, versorgungswerk*, versorgungskasse*,
    versorgungsanstalt*, zusatzversorg*, vbl, pva, svs, bvaeb, ams, knappschaft*, besoldung*, bezügestelle*, landesamt für finanzen,
    pflegekasse*, *krankenkasse*, gesundheitskasse*, aok, barmer, dak, ikk, bkk, techniker, berufsgenossenschaft*, elterngeldstelle*,
    *unterstützungskasse*, *pensionskasse*, *pensionsfonds*, *versorgungskasse*, *versorgungswerk*, *ärzteversorg*, *alterskasse*,
    *rentenkasse*, *unfallkasse*, künstlersozial*, svlfg, drv, lbv, ögk, beihilfestelle*, vg wort, gema, gvl, kassenärztl*,
    kassenzahnärztl*, verrechnungsstelle*, airbnb*, stripe, sumup, etsy, patreon, *windpark*, *solarpark*, agrargenossenschaft*,
    jagdgenossenschaft*, molkerei*, zvk, kzvk, ezvk, rzvk, soka, pensions sicherung*, pensionssicherung*, versorgungskammer*,
    versorgungsamt*, kommunaler versorgungsverband*, architektenversorg*, apothekerversorg*, *anwaltsversorg*, ingenieurversorg*, bg bau,
    bg etem, bg rci, bg verkehr, bghm, bghw, vbg, nlbv, zbfs, landesamt für steuern`,
  /** Collects an employer's contributions, such as those for a caretaker. */
  payrollAgency: 'minijob*, knappschaft*, berufsgenossenschaft*',
  buildingService: `
    *schornsteinf*, *kaminkehr*, *kaminfeg*, *rauchfangk*, *wasserverb*, *wasserwerk*, *wasserbetr*, *wasserversorg*, *wasser, *abwasser*,
    *entwässerung*, *zweckverband*, deichverband*, *abfall*, *entsorgung*, *stadtreinigung*, müllabfuhr*, bsr, awb, awm, remondis, veolia,
    alba, prezero, winterdienst*, *brandkasse*, *brandvers*, *feuerkasse*, feuersozietät*, *gebäudevers*, *aufzug*, *aufzüge*, otis, kone,
    *sielverband*, *deichverband*, *beschaffungsverband*, *bodenverband*, *unterhaltungsverband*, reinhalt*, *wassergenossenschaft*`,
  landlordService: `
    techem, ista, brunata*, minol, kalo, kalorimeta, metrona, thermomess, *messdienst*, *wärmemess*, *wärmedienst*, *hausmeister*,
    hauswart*, hausbetreu*, hausservice*, objektservice*, objektbetreu*, gebäudeservice*, gebäudedienst*, gebäudereinig*, facility*,
    attensam, haus und grund*, haus grund, haus u grund*, hausbesitzer*, grundeigentümer*, vermieterverein*, objego, immocloud, messwerk*,
    *ablese*, *abrechnungsdienst*, *abrechnungsservice*, hausreinig*, treppenhausreinig*, reinigungsservice*, reinigungsdienst*,
    immobilienscout*, immoscout*, immowelt, *zähl, *mess`,
  supplier: `
    stadtwerk*, gemeindewerk*, *energie*, energy, *strom, *gas, gasag, *wärme, *versorgung, *brennstoff*, *heizöl*, mineralöl*, e on, eon,
    enbw, rwe, ewe, vattenfall, mainova, entega, enercity, envia*, eprimo, yello, lichtblick, tibber, swm, mvv, evn, verbund, kelag, tiwag,
    vkw, netz, netze, *netz, netzgesellschaft*, netzbetrieb*, raiffeisen waren*, raiffeisen lagerhaus*, raiffeisen energie*`,
  insurer: `
    *versicherung*, *versich*, vers, assekuranz*, insurance, allianz, axa, ergo, huk*, debeka, devk, generali, gothaer, hdi, lvm,
    provinzial*, r v, signal iduna, vgh, vhv, württembergische, zurich, barmenia, continentale, alte leipziger, helvetia, uniqa,
    wiener städtische, grawe, arag, concordia, nürnberger, wgv, sparkassen versicherung*, ösa, bgv, roland rechtsschutz*`,
  trade: `
    *sanitär*, *heizung*, *haustechnik*, gebäudetechnik*, wärmetechnik*, shk, *installat*, *klempner*, *spengler*, *flaschner*, *blechner*,
    elektro*, *elektrik*, maler*, *malerei*, anstreich*, lackierer*, stuckat*, gipser*, verputz*, dachdeck*, *bedachung*, dachbau*,
    dachtechnik*, zimmerei*, holzbau*, tischler*, schreiner*, glaser*, schlosser*, metallbau*, fenster*, rollladen*, rolladen*, torbau*,
    zaunbau*, fliesen*, parkett*, bodenleger*, bodenbel*, fußboden*, raumausstatt*, estrich*, trockenbau*, gerüstbau*, bauunternehm*,
    baugeschäft*, baumeister*, bauservice*, bau, maurer*, hafner*, ofenbau*, rohrreinig*, rohrfrei*, kanalservice*, kanalreinig*, abfluss*,
    schlüsseldienst*, aufsperr*, sicherheitstechnik*, brandschutz*, *sanierung*, *trocknung*, handwerk*, meisterbetrieb*, küchenstudio*,
    hausgeräte*, plumb*, sonnenschutz*, sonnenschutztechnik*, jalousie*, türen*, kältetechnik*, klimatechnik*, badstudio*, bäder, tiefbau*,
    hochbau*, innenausbau*, montage*, entrümpel*, containerdienst*, pflaster*, steinmetz*, abdichtung*, *dachdeck*, *zimmerei*, zimmerer*,
    *tischlerei*, *schreinerei*, *glaserei*, *schlosserei*, *malerbetrieb*, *malermeister*, *fensterbau*, *elektrotechnik*, heizungsbau*,
    *hausgerät*, *fliesenleger*, hls, tortechnik*, tüncher*, weißbinder*, lüftung*`,
  upkeepFirm: 'gartenbau*, gartenpfl*, gartenservice*, galabau*, landschaftsbau*, baumpfl*, baumdienst*, schädlingsbek*, kammerjäger*',
  diyStore: 'obi, bauhaus, hornbach, toom, hagebau*, hellweg, *baumarkt*, baustoff*, baywa, lagerhaus, raab karcher, farben*, eisenwaren*',
  broker: `
    trade republic, scalable*, flatex*, smartbroker, finanzen net zero, dws, deka*, union investment, fondsdepot*, ebase, fnz, bitpanda,
    coinbase, weltsparen, raisin, vermögensverwalt*`,
  conveyancer: `
    notar, notarin, notare, notariat*, *justizkasse*, gerichtskasse*, grundbuchamt*, engel völkers, remax, mcmakler, immobilienmakler*,
    makler, maklerbüro*`,
  club: `
    e v, ev, *verein, *club, *stiftung, *gewerkschaft*, *partei, kirche*, pfarr*, tus, tsg, vfl, vfb, djk, mtv, fc, spvgg,
    *kirchengemeinde*, *feuerwehr*, *orchester*, *chor, kirchenverwaltung*, friedhofsverwaltung*`,
  shop: `
    aldi*, lidl*, rewe, edeka*, penny, netto, norma, kaufland*, globus, tegut, famila, marktkauf, alnatura, denns, billa, spar, interspar,
    eurospar, mpreis, dm, rossmann, bipa, budni*, *drogerie*, *supermarkt*, getränke*, *bäckerei*, backstube*, konditorei*, metzgerei*,
    fleischerei*, amazon*, amzn, paypal*, ebay*, zalando*, otto gmbh, ikea, xxxlutz, mömax, höffner, poco, mediamarkt, media markt,
    saturn, thalia, hugendubel, deichmann, decathlon, intersport, douglas, tchibo, galeria, h m, c a, zara, tk maxx, fielmann, *optik*,
    *apotheke*, *friseur*, blumen*, cafe, restaurant*, ristorante, trattoria, pizzeria, gasthaus*, gasthof*, wirtshaus*, imbiss*,
    mcdonald*, burger king, starbucks, lieferando*, wolt, hellofresh, aral, shell, esso, jet, omv, totalenergies, *tankstelle*, autohaus*,
    db vertrieb, db fernverkehr, deutsche bahn, öbb, *verkehrsbetr*, *verkehrsverb*, bvg, hvv, mvg, wiener linien, flix*, uber, lufthansa,
    eurowings, ryanair, easyjet, booking com, tui, sixt, europcar, hertz, adac, öamtc, asinfag, telekom*, vodafone*, telefonica*,
    congstar, freenet, magenta, drillisch, netflix*, spotify*, disney*, dazn, sky, audible, apple, google, microsoft, rundfunk*,
    beitragsservice, *fitness*, mcfit, *sportverein*, turnverein*, tsv, *verlag*, *zeitung*, musikschule*, volkshochschule*, fahrschule*,
    *arzt*, tierklinik*, fressnapf, bundeskasse*, hauptzollamt*, rotes kreuz, drk, unicef, greenpeace, *markt, *versand*, *shop, *store,
    kiosk*, steuerberat*, steuerkanzlei*`,
}

/** Words of a name that do not tell one party from another. */
export const NAME_FILLERS = `
  herr, herrn, frau, hr, fr, familie, fam, eheleute, ehel, dr, prof, mag, dipl, ing, di, med, dent, rer, nat, jur, phil, bsc, msc, mba, mr, mrs, ms,
  und, oder, and, od, von, van, de, der, die, das, den, zu, für, gmbh, ggmbh, mbh, gesmbh, ag, kg, ohg, ug, se, eg, gbr, ev, co, inh, ltd, vvag`
