/** What the bills for a building say, from those that only landlords get to those that every household does. */
export const COST_WORDS = {
  landlordCost: `
    allgemeinstrom*, allg strom, strom allg*, hausstrom*, gemeinschaftsstrom*, treppenhausstrom*, treppenlicht*, hauslicht*, stiegenhaus*,
    treppenhausreinig*, treppenreinig*, hausreinig*, stiegenreinig*, hausmeister*, hauswart*, hausbesorg*, hausbetreuung*, sev,
    se verwalt*, sondereigentumsverw*, mietverwalt*, mietenverwalt*, verwaltergeb*, verwalterhonorar*, verwaltervergüt*,
    verwalterentgelt*, verwaltungshonorar*, verwaltungsvergüt*, messdienst*, wärmemess*, ablesedienst*, abrechnungsservice*,
    abrechnungsdienst*, heizkostenverteil*, wärmemengenz*, zählermiete*, legionell*, trinkwasserunters*, trinkwasserprüf*, aufzugswart*,
    aufzugsprüf*, liftwart*, vermieterrechtsschutz*, vermieter rechtsschutz*, vermieterhaftpfl*, mietausfallvers*, mietnomaden*,
    *grundbesitzerhaft*, grundbesitzer haftpfl*, haus und grund*, haus u grund*, hug haftpfl*, mietersuche, mietinserat*,
    wohnungsinserat*, vermietungsprovision*, bonitätsprüfung mieter, property management, letting fee*, landlord insurance, caretaker,
    allg, allgemein, treppenhaus*, hausflur*, ablesung*, gerätemiete zähler, heizkostenabrechnung erstell*, mietvertragsgeb*,
    mietvertragserr*, wohnungsübergabe*, wohnungsabnahme*, räumung, räumungsklage*`,
  buildingCost: `
    *grundsteuer*, grundst, grundsteu*, grdst, grst, grundbesitzabg*, grundbes abg*, grundabgabe*, grundstücksabg*, grundstücksgeb*, gba,
    gemeindeabgabe*, hausabgabe*, hausbesitzabg*, kommunalabg*, abgaben, abgabenbescheid*, benutzungsgeb*, erbbauzins*, erbpacht*, baurechtszins*,
    müll, *müll, müllabf*, müllgeb*, müllents*, müllabg*, mülltonne*, müllbeseit*, restmüll*, biotonne*, *abfall*, kehricht*,
    straßenreinig*, str reinig*, gehwegreinig*, winterdienst*, schneeräum*, *abwasser*, schmutzwasser*, niederschlag*, regenwasser*,
    oberflächenwasser*, *entwässerung*, kanal, kanalgeb*, kanalbenütz*, kanalbenutz*, kanalabg*, sielgeb*, sielbenutz*, wasser, wassergeld*,
    wassergeb*, wasserzins, wasserbezug*, wasserabschl*, wasserversorg*, trinkwasser*, frischwasser*, deichbeitr*, deichverband*,
    schornsteinf*, kaminkehr*, kaminfeg*, rauchfang*, essenkehr*, kehrgeb*, kehrung*, kehrarbeit*, feuerstätten*, abgasmess*, abgaswege*,
    immissionsmess*, *gebäudevers*, *wohngebäude*, wohngeb, gebäude, geb vers*, vgv, gebäudehaftpfl*, gebäudebündel*, feuervers*, brandvers*,
    elementar*, leitungswasser*, sturmschaden*, rauchmelder*, rauchwarnmeld*, rwm, feuerlöscher*, energieausweis*, aufzug*,
    property tax, land tax, building insurance, buildings insurance, chimney*, waste collection, ground rent`,
  supply: `
    strom, *strom, stromabschl*, stromrechn*, stromkost*, stromliefer*, gas, erdgas*, gasabschl*, gasliefer*, flüssiggas*, *wärme, fernwärme*,
    heizöl*, *pellets, brennholz, energie, teilbetrag, electricity, heating`,
  electricity: 'strom, ökostrom, naturstrom, stromabschl*, stromrechn*, stromkost*, stromliefer*, electricity',
  repair: `
    *reparatur*, rep, repar*, *instandsetz*, instandhaltung, instandhaltungsarb*, *renovier*, *sanierung*, *modernisierung, *erneuer*,
    *austausch*, *tausch, *montage*, einbau*, notdienst*, *störung*, defekt*, undicht*, rohrbruch*, *verstopf*, rohrreinig*,
    wasserschaden*, schimmel*, malerarb*, *anstrich*, ausmalen, streichen, tapezier*, lackier*, fliesen*, verfug*, silikon*, parkett*,
    laminat*, bodenbel*, estrich*, trockenbau*, fassade*, gerüst*, dach, dachrinne*, dacharb*, dachziegel*, dachfenster*, fallrohr*,
    abdicht*, fenster*, *verglasung*, rollladen*, rolladen*, jalousie*, *tür, türschloss*, schließanlage*, schließzyl*, garagentor*,
    hoftor*, zaun*, klingel*, *sprechanlage*, briefkasten*, therme, *therme, brenner, heizkessel*, heizkörper*, heizungsanlage*,
    umwälzpumpe*, thermostat*, boiler*, durchlauferh*, warmwasserspeicher*, armatur*, mischbatterie*, wasserhahn*, spülkasten*, siphon*,
    abfluss*, waschbecken*, wc, dusche*, badewanne*, steckdose*, sicherungskasten*, elektroarb*, elektroinst*, e check, handwerker*,
    einbauküche*, entrümpel*, repair*, painting, plumb*, renovation*, locksmith, leak*, bad, *kessel, erneuert, getauscht, schleifen,
    versiegel*, steigleitung*, unterverteilung*, markise*, *jalousie*`,
  upkeep: `
    *wartung*, thermenservice, gartenpfl*, gartenarb*, grünpfl*, grünschnitt*, baumschnitt*, baumpfl*, baumfäll*, heckenschn*, hecke, rasen*,
    *rinnenreinig*, endreinig*, grundreinig*, fensterreinig*, tankreinig*, schädlings*, cleaning, gardening, servicing`,
  invoice: 'rechnung*, *rechnung, rechn, rech, re, rg, rgnr, renr, rnr, honorarnote*, auftrag, bv, bauvorhaben, lieferschein*, invoice*, inv',
}
