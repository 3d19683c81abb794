const COMMON_ELECTRICITY = `
  allgemeinstrom*, allg strom, strom allg*, hausstrom*, gemeinschaftsstrom*, treppenhausstrom*, treppenlicht*, hauslicht*, hoflicht*,
  flurlicht*, hofbeleucht*, hausbeleucht*, flurbeleucht*, treppenbeleucht*, garagenbeleucht*`

const PROPERTY_TAX = `
  *grundsteuer*, grundst, grundsteu*, grdst, grst, grundbesitzabg*, grundbes abg*, grundabgabe*, grundstücksabg*, gba, property tax,
  grundsteuer a b, grundsteuer a u b, grundsteuer a und b`

/** What the bills for a building say, from those that only landlords get to those that every household does. */
export const COST_WORDS = {
  landlordCost: `
    treppenhausreinig*, treppenreinig*, hausreinig*, stiegenreinig*, hausmeister*, hauswart*, hausbesorg*, hausbetreuung*, sev, se verwalt*,
    sondereigentumsverw*, mietverwalt*, mietenverwalt*, verwaltergeb*, verwalterhonorar*, verwaltervergüt*, verwalterentgelt*,
    verwaltungshonorar*, verwaltungsvergüt*, messdienst*, wärmemess*, ablesedienst*, abrechnungsservice*, abrechnungsdienst*,
    heizkostenverteil*, wärmemengenz*, zählermiete*, legionell*, trinkwasserunters*, trinkwasserprüf*, aufzugswart*, aufzugsprüf*,
    liftwart*, vermieterrechtsschutz*, vermieter rechtsschutz*, vermieterhaftpfl*, mietausfallvers*, mietnomaden*, *grundbesitzerhaft*,
    grundbesitzer haftpfl*, haus und grund*, haus u grund*, hug haftpfl*, mietersuche, mietinserat*, wohnungsinserat*,
    vermietungsprovision*, bonitätsprüfung mieter, property management, letting fee*, landlord insurance, caretaker, treppenhaus*,
    hausflur*, ablesung*, gerätemiete zähler, heizkostenabrechnung erstell*, mietvertragsgeb*, mietvertragserr*, wohnungsübergabe*,
    wohnungsabnahme*, räumung, räumungsklage*, flur putzen, flurreinig*, treppe putzen, kehrwoche*, hausordnung, tonnenservice*,
    tonnendienst*, unterhaltsreinig*, gebäudereinig*, objektbetreu*, objektpflege*, verwaltungsgeb*, verwaltungskost*, verwaltungspausch*,
    verwaltungsentgelt*, management fee*, rechtsschutz vermieter*, hug, verwaltung sondereigentum*, mietinkasso*, grundbes haftpfl*,
    stiegenhaus*, ${COMMON_ELECTRICITY}`,
  buildingCost: `
    ${PROPERTY_TAX}, grundsteuer a, grundstücksgeb*,
    gemeindeabgabe*, hausabgabe*, hausbesitzabg*, kommunalabg*, abgaben, abgabenbescheid*, benutzungsgeb*, erbbauzins*, erbpacht*,
    baurechtszins*, müll, *müll, müllabf*, müllgeb*, müllents*, müllabg*, mülltonne*, müllbeseit*, restmüll*, biotonne*, *abfall*,
    straßenreinig*, str reinig*, gehwegreinig*, winterdienst*, schneeräum*, *abwasser*, schmutzwasser*, niederschlag*, regenwasser*,
    oberflächenwasser*, *entwässerung*, kanal, kanalgeb*, kanalbenütz*, kanalbenutz*, kanalabg*, sielgeb*, sielbenutz*, wasser, wassergeld*,
    wassergeb*, wasserzins, wasserbezug*, wasserabschl*, wasserversorg*, trinkwasser*, frischwasser*, deichbeitr*, deichverband*,
    schornsteinf*, kaminkehr*, kaminfeg*, rauchfang*, essenkehr*, feuerstätten*, abgasmess*, abgaswege*, immissionsmess*, *gebäudevers*,
    *wohngebäude*, wohngeb, gebäude, geb vers*, vgv, gebäudehaftpfl*, gebäudebündel*, feuervers*, brandvers*, elementar*, leitungswasser*,
    sturmschaden*, rauchmelder*, rauchwarnmeld*, rwm, feuerlöscher*, energieausweis*, aufzug*, land tax, building insurance,
    buildings insurance, chimney*, waste collection, ground rent, eigenheimvers*, gewässer*, kabelanschl*, kabelgeb*, tankmiete,
    tonnenmiete, eigenheimbündel*, eigenheimschutz*, eigenheimpol*, bündelvers*, hausvers*, erbbaurecht*, erbbau, behältermiete, sturmvers*,
    gebäudebrand*, *kläranlage*, kehr*`,
  propertyTax: PROPERTY_TAX,
  /** The tax on farmland and forest. */
  farmlandTax: 'grundsteuer a',
  supply: `
    strom, *strom, stromabschl*, stromrechn*, stromkost*, stromliefer*, gas, erdgas*, gasabschl*, gasliefer*, flüssiggas*, *wärme,
    fernwärme*, heizöl*, *pellets, brennholz, energie, teilbetrag, electricity, heating, ökostrom, naturstrom, heizungsstrom*,
    betriebsstrom*, hel, hackschnitzel*, nahwärme*`,
  electricity: 'strom, ökostrom, naturstrom, stromabschl*, stromrechn*, stromkost*, stromliefer*, electricity, haushaltsstrom*',
  commonElectricity: `allg, allgemein, treppenhaus, heizungsstrom*, betriebsstrom*, ${COMMON_ELECTRICITY}`,
  repair: `
    *reparatur*, rep, repar*, *instandsetz*, instandhaltung, instandhaltungsarb*, *renovier*, *sanierung*, *modernisierung, *erneuer*,
    *austausch*, *tausch, *montage*, einbau*, notdienst*, *störung*, defekt*, undicht*, rohrbruch*, *verstopf*, rohrreinig*, wasserschaden*,
    schimmel*, malerarb*, *anstrich*, ausmalen, streichen, tapezier*, lackier*, fliesen*, verfug*, silikon*, parkett*, laminat*, bodenbel*,
    estrich*, trockenbau*, fassade*, gerüst*, dach, dachrinne*, dacharb*, dachziegel*, dachfenster*, fallrohr*, abdicht*, fenster*,
    *verglasung*, rollladen*, rolladen*, jalousie*, *tür, türschloss*, schließanlage*, schließzyl*, garagentor*, hoftor*, zaun*, klingel*,
    *sprechanlage*, briefkasten*, therme, *therme, brenner, heizkessel*, heizkörper*, heizungsanlage*, umwälzpumpe*, thermostat*, boiler*,
    durchlauferh*, warmwasserspeicher*, armatur*, mischbatterie*, wasserhahn*, spülkasten*, siphon*, abfluss*, waschbecken*, wc, dusche*,
    badewanne*, steckdose*, sicherungskasten*, elektroarb*, elektroinst*, e check, handwerker*, einbauküche*, entrümpel*, repair*, painting,
    plumb*, renovation*, locksmith, leak*, bad, *kessel, erneuert, getauscht, schleifen, versiegel*, steigleitung*, unterverteilung*,
    markise*, *jalousie*, dachdeck*, *dach, dielen*, *schloss, tor, sektionaltor*, gurtwickler*, repainting, gebäudeunterhalt*,
    bauunterhalt*, *dichtung*, glasbruch*, wespen*, taubenabwehr*, graffiti*, gaube*, balkon*, treppe*, geländer*, *ventil*, *pumpe,
    lüfter*, herd, backofen*, kochfeld*, spülmaschine*, geschirrspüler*, kühlschrank*, bautenschutz*, schlüssel, *schlüssel, schadenersatz*,
    schadensersatz*, schadenregul*, schadensregul*, *ausbesser*, ausgebessert, abgedichtet, gestrichen, ersetzt, gewechselt, instandgesetzt,
    behoben, *ausbau, *umbau, anbau, scheibe, *scheibe, schwingtor*, rolltor*, kipptor*, federbruch*, lüftung*`,
  /** An insurer's payout. The text rarely identifies the insured object. */
  insuranceClaim: '*schaden, schaden*, regulierung, entschädigung, versicherungsleistung*, claim',
  upkeep: `
    *wartung*, thermenservice, gartenpfl*, gartenarb*, grünpfl*, grünschnitt*, baumschnitt*, baumpfl*, baumfäll*, heckenschn*, hecke,
    rasen*, *rinnenreinig*, endreinig*, grundreinig*, fensterreinig*, tankreinig*, schädlings*, cleaning, gardening, servicing, reinigung,
    ungeziefer*, rattenbek*, *bekämpfung*`,
  /** From a property manager this is its own fee, not the association's. */
  management: 'verwaltung, management',
  invoice: 'rechnung*, *rechnung, rechn, rech, re, rg, rgnr, renr, rnr, honorarnote*, auftrag, bv, bauvorhaben, lieferschein*, invoice*, inv',
}
