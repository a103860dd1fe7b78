import { anyOf, plainLetters } from './scanner';

// English, German, French, Spanish, Italian, Dutch and Portuguese, and the commonest words of these, without accents:
const MORE_LANGUAGES = ['sv', 'da', 'nb', 'fi', 'pl', 'cs', 'hu', 'tr'];

/** As it stands in a date, which in some languages is not as it stands alone. */
function monthIn(language: string, month: number): string {
  const format = new Intl.DateTimeFormat(language, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  const name = format.formatToParts(Date.UTC(2000, month)).find(({ type }) => type === 'month');
  return plainLetters(name?.value ?? '').toLowerCase();
}

export const MONTHS = [
  'jan(?:uary|uar|uari|vier|v|eiro|ner)?|ene(?:ro)?|gen(?:naio)?',
  'feb(?:ruary|ruar|ruari|rero|braio)?|fev(?:rier|r|ereiro)?',
  'mar(?:ch|z|s|zo|co)?|maerz|mrz|maart|mrt',
  'apr(?:il|ile)?|avr(?:il)?|abr(?:il)?',
  'mayo?|maio?|mag(?:gio)?|mei',
  'jun(?:e|i|io|ho)?|juin|giu(?:gno)?',
  'jul(?:y|i|io|ho)?|juil(?:let|l)?|lug(?:lio)?',
  'aug(?:ust|ustus)?|aout?|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|set(?:t|tembre|embro)?',
  // The Portuguese "out" is a month only between a day and a year.
  'o[ck]t(?:ober|obre|ubre)?|ott(?:obre)?|outubro|^out$|(?<=\\d(?:[ /-]| de )?)out(?=\\.?(?:[ /-]| de )?20\\d\\d)',
  'nov(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:iembre|embre)?',
].map((usual, month) =>
  [...new Set([usual, ...MORE_LANGUAGES.map((language) => monthIn(language, month))])].join('|'),
);

/** From Sunday. "Do" is Thursday in German and Sunday in Spanish. */
export const WEEKDAYS = [
  'sun?|sunday|son?|sonntag|dim(?:anche)?|dom?|domingo|domenica|zo|zondag',
  'mon?|monday|montag|lun?|lundi|lunes|lunedi|ma|maandag|seg(?:unda(?:-feira)?)?',
  'tu(?:es?)?|tuesday|die?|dienstag|mar?|mardi|martes|martedi|dinsdag|ter(?:ca(?:-feira)?)?',
  'wed?|wednesday|mi|mittwoch|mer(?:credi|coledi)?|mie(?:rcoles)?|wo|woensdag|qua(?:rta(?:-feira)?)?',
  'th(?:u|urs?)?|thursday|don?|donnerstag|jeu(?:di)?|jue(?:ves)?|gio(?:vedi)?|donderdag|qui(?:nta(?:-feira)?)?',
  'fri?|friday|fre|freitag|ven(?:dredi|erdi)?|vie(?:rnes)?|vr|vrijdag|sex(?:ta(?:-feira)?)?',
  'sat?|saturday|sam(?:stag|edi)?|sab(?:ado|ato)?|za|zaterdag',
];

export const FLIGHT_WORD = 'flights?|flt|flug|flugnummer|flugnr|vol|vuelo|volo|vlucht|vluchtnummer|voo';

export const DEPARTURE =
  anyOf(`dep, (?<=\\n)lv(?= ¤), departs?, departure, departing, leaves?, leaving, take-?off, std, etd, abflug(?:zeit|ort|datum)?,
  abreise, decollage, salida, sale, partenza, vertrek(?:tijd)?, partida, a[vf]gang, avreise, lahto, wylot, odlet, indulas, kalkis`);
export const ARRIVAL =
  anyOf(`arr, (?<=\\n)ar(?= ¤), arrives?, arrival, arriving, lands?, landing, sta, eta, ankunft(?:szeit|sort)?, landung,
  arrivee, llegada, llega, arrivo, aankomst(?:tijd)?, chegada, ankomst, saapuminen, przylot, prilet, erkezes, varis`);

/** What a time or date may be, other than that of a flight. */
export const OTHER_MOMENT =
  anyOf(`boarding(?! ?(?:pass|card|group|zone)), boards, gate clos(?:es|ing|ure), clos(?:es|ing|ed|e(?= on| at)), opens?,
  check(?:ing)?[- ]?(?:in|out), bag(?:gage)? drop, pick[- ]?up, drop[- ]?off, return(?<=pick[- ]?up.{0,60}\\nreturn), deadline, latest, until(?<!(?:back|delayed|postponed) until), no later than, before, arrive by,
  meet(?:ing)?, report(?:ing)?, (?:coach|(?:mini)?bus|shuttle|taxi|van|transfer) (?:to|from|leaves|departs), leaves? (?:the )?(?:circuit|track|hotel|factory), (?:return|collect) (?:the |hire )?(?:vehicle|car|van)s?, treff(?:punkt|en), rendez-vous, convocation,
  at the (?:airport|gate), hours:, hotline, opening hours, monday (?:to|-) (?:friday|saturday), ouverte?, lundi au (?:vendredi|samedi), geoffnet, offnungszeiten,
  montag bis (?:freitag|samstag), lunes a (?:viernes|sabado), lunedi al (?:venerdi|sabato), (?:mon?|lun|ma) ?- ?(?:fri?|sa[tbm]?|so|sun|ven|vie|vr|za),
  einstieg(?:szeit)?, einsteige(?:n|zeit), meldeschluss(?:zeit)?, annahmeschluss, schliest, schliesst, offnet, spatestens,
  (?<=(?:bar|moglich|gultig) )bis, jusqu'au, hasta el,
  (?<!carte d')embarquement, enregistrement, heure limite, fermeture, avant, (?<!tarjeta de )embarque, facturacion, cierre, cierra, antes de,
  (?<!carta d')imbarco, accettazione, chiusura, chiude, entro, instap(?:pen|tijd), incheck(?:en|tijd), uiterste?, sluit,
  anmietung, abholung, ruckgabe, prise en charge, restitution, recogida, devolucion, ritiro, riconsegna, ophalen, inleveren,
  incheckning, innsjekk\\w*, stanger, lukker, stenger, lahtoselvitys, odpraw[ay], odbaveni, nastup, beszallas, kapuzaras, binis`);
/** Of those, the ones that come so shortly before a flight that they would pass for its departure. */
export const AT_THE_AIRPORT = anyOf(
  `boarding(?! ?(?:pass|card|group|zone)), gate clos\\w+, check[- ]?in, bag(?:gage)? drop, report(?:ing)?, einstieg\\w*, \\w+schluss\\w*, embarque(?:ment)?, enregistrement, facturacion, imbarco, accettazione, instappen, inchecken`,
);
export const PAPERWORK_MOMENT =
  anyOf(`issued?, issuance, (?:booking|order|purchase|invoice|payment|transaction|reservation) (?:date|time), date of (?:booking|change|birth|purchase),
  (?:booked|purchased|ordered|paid|made) on, printed, approved, modified, created, generated, expir(?:es|y), valid (?:until|before|after), nv[ab], born,
  buchungsdatum, (?:tag|datum) der buchung, gebucht am, ausgestellt, ausstellungsdatum, rechnungsdatum, geburtsdatum, emis le, date d'emission, date de reservation,
  fecha de (?:emision|compra|reserva), emitido, emesso, data di (?:emissione|acquisto|prenotazione), boekingsdatum,
  bokningsdatum, bestillingsdato, data (?:wystawienia|rezerwacji), datum vystaveni, duzenlenme tarihi`);
export const DURATION_BEFORE =
  /(?:duration|(?:flight|flying|travel|journey|connection|transfer) time|layover|stopover|dauer|\b(?:gesamt)?flugzeit|(?<!a[bn])reisezeit|umsteigezeit|aufenthalt|duree(?: du \w+)?|temps de \w+|correspondance|escale|tiempo de \w+|tempo d[ie] \w+|reistijd|overstap\w*|duracion|escala|飛行時間|所要時間|飞行时间|durata|scalo|duur|duracao)(?: de| di| of)?\W{0,4}$/i;

export const FROM_BEFORE = /\b(?:from|origin|von|ab|de|desde|origen|da|van)\W{0,4}$/i;
export const TO_BEFORE = /\b(?:to|destination|nach|an|a|vers|hacia|destino|per|naar|para)\W{0,4}$/i;

export const OPERATED_BY_BEFORE =
  /\b(?:operated (?:by|as)|marketed (?:by|as)|sold as|codeshare|durchgefue?hrt (?:von|als)|(?:opere|effectue) par|operado por|operato da|uitgevoerd door)\b[^\d|]{0,45}$/i;

const CANCELLED_WORD =
  anyOf(`cancell?ed, cancell?ation (?:confirmation|notice|of your), refunded, will not operate, storniert, annulliert,
  gestrichen, stornierungsbestae?tigung, annulee?s?, cancelad[oa]s?, anulad[oa]s?, cancellat[oai], soppress[oi], annullat[oai], geannuleerd,
  avboka[dt], install[dt], aflyst, annulleret, kansellert, avbestilt, peru(?:ute)?ttu, anulowan[aeoy], odwolan[aeoy], zrusen[aoy]?, torolve, toroltuk, iptal edil(?:di|mistir)`);
export const CANCELLED = new RegExp(`${CANCELLED_WORD.source}|欠航|取消|取り消|キャンセル|취소|결항`, 'gi');
export const WAITLISTED = anyOf(
  `wait[- ]?list(?:ed)?, waiting list, (?:in the queue|queued) for (?:this|the|a) (?:flight|seat), stand-?by, warteliste, liste d'attente, lista de espera, lista d'attesa, wachtlijst`,
);
export const REQUESTED =
  anyOf(`not (?:yet )?(?:been )?(?:confirmed|booked), unconfirmed, on hold, status\\W{1,4}(?:on request|requested|pending),
  (?:pending|awaiting) (?:confirmation|payment), quotation, your quote, option \\d, nicht bestae?tigt, unbestae?tigt, non confirmee?,
  en attente de (?:confirmation|paiement), no confirmad[oa], pendiente de (?:confirmacion|pago), non confermat[oa], in attesa di conferma`);
/** What can be waitlisted or cancelled while the flight stands. */
export const EXTRA_BEFORE =
  /(?<!\b(?:and|with|including) (?:\w{1,4} )?)\b(?:upgrade|meal|lounge|hotel|car|insurance|parking|no-shows)(?: (?:are|request|status|is|was|has|been)){0,3}(?:: {1,2}| )$/i;
export const CONFIRMED = anyOf(`confirmed, bestae?tigt, confirmee?, confirmad[oa], confermat[oa], bevestigd`);
/** Marks the small print, which says what would happen. */
export const CONDITION = anyOf(
  `if, unless, should, may, might, can, cannot, could, when, in (?:the )?(?:case|event), will (?:be|never), delayed or, flights are, falls, wenn, sollten?, kann, konnen,
  si, peut, peuvent, en cas, puede, pueden, en caso, se (?:il|la|non), qualora, in caso, puo, possono, indien, als (?:u|je), mocht`,
  'i',
);

export const WITH_A_STOP = anyOf(
  `(?:[1-3]|one|technical) (?:stops?|stopp|zwischen\\w+|escales?|escalas?|scal[oi]), stops?(?:\\(s\\))?:? {1,2}(?:[1-3]|in|at), zwischenlandung, tussenlanding`,
  'i',
);
/** Airlines sell trains and coaches under flight numbers. */
export const BY_LAND = anyOf(
  `train, rail(?:way)?, (?:bus|coach|central) station, by (?:bus|coach), (?:haupt)?bahnhof, hbf, zug, tgv, gare, estacion, tren, stazione, treno, centraal, trein`,
  'i',
);
export const IN_UTC = /\btimes (?:are )?(?:shown )?(?:in )?\(?(?:UTC|GMT|Zulu)\b(?! ?[+-])/i;

export const FORMER =
  anyOf(`(?:original|previous|old|former) (?:flights?|itinerary|schedule|departure|details|times?), (?:was|previously|before|old):, originally,
  (?:ursprunglich|bisherig|alt)e[rs]? (?:flug\\w*|verbindung), ancien (?:vol|horaire), vol initial, vuelo (?:original|anterior), volo (?:originale|precedente)`);
export const CURRENT =
  anyOf(`(?:new|updated|revised|replacement|alternative) (?:flights?|itinerary|schedule|departure|details|times?), (?:now|new):, rebooked,
  neue[rs]? (?:flug\\w*|verbindung), umgebucht, nouve(?:au|l) (?:vol|horaire), nuevo vuelo, nuovo volo`);

export const TITLE =
  'mr|mrs|ms|miss|mstr|mx|dr|prof|herr|herrn|frau|mme|mlle|monsieur|madame|sr|sra|srta|sig\\.ra|sig|dhr|de heer|mevrouw|meneer|mevr';
export const TRAVELLER =
  anyOf(`(?:passenger|travell?er|guest)(?:s|\\(s\\))?(?: (?:names?|details|information|list))?, name of passenger, names?(?= ?:), pax, (?:adult[eo]?|erwachsener?)(?= \\d\\d?:|:),
  prepared for, itinerary for, who's (?:flying|going|travell?ing), passagiere?s?, (?:flug)?gaste?, reisende[r]?, (?:reise)?teilnehmer, passagers?, passagere, voyageurs?, nom(?= ?:),
  pasajer[oa]s?, viajer[oa]s?, nombre(?= ?:), passegger[oia], viaggiator[ei], nome(?= ?:), reizigers?, passageir[oa]s?,
  passagerare, passasjer(?:er)?, rejsende, matkustajat?, pasazer(?:owie)?, cestujici, utas(?:ok)?, yolcu`);
export const GREETING_BEFORE =
  /\b(?:dear|hello|hi|thanks|thank you|geehrter?|liebe[r]?|hallo|guten tag|bonjour|chere?|estimad[oa]|hola|gentile|ciao|beste|geachte|ola|car[oa]),? (?:\w{1,8}\.? )?$/i;
/** Whoever wrote, booked or paid need not be travelling. */
export const BYSTANDER_BEFORE =
  /(?:^(?:from|to|cc|von|an|de|a|para|da|van|aan) ?:.*|\b(?:geschae?ftsfue?hr|vorstand|aufsichtsrat|managing director|chair(?:man|woman)|executive board|ceo\b).*|\b(?:(?:booked|reserved|arranged|issued|paid|ordered|requested|approved|held|authori[sz]ed|created|made|sent) by|freigabe|(?:valide|approuve) par|(?:autoriz|ap+ro[bv])\w+ (?:por|da)|booker|approver|authori[sz]er|requester|emergency|next of kin|contact(?: \w+)?|agent|consultant|arranger|card ?holder(?: name)?|bill(?:ed|ing) \w+|(?:gebucht|genehmigt|bestellt) von|kontakt\w*|ansprechpartner\w*|reserve par|contacto|reservado por|contatto|prenotato da|besteller|demandeur|solicitante|richiedente|aanvrager|geboekt door)\W{1,4}(?:\w{1,4}\.? )?)$/i;
export const OF_BUYING = anyOf(
  `pay\\w*, card\\w*, paid, ending in, bill(?:ed|ing)?, invoice\\w*, purchas\\w+, buyer, customer, organi[sz]\\w+, att(?:n|ention), \\w*karte\\w*, \\w*zahl\\w+, rechnung\\w*, kunde, auftrag\\w*, anmelder\\w*,
  cart[ae]o?, client[ei]?, fac?t+u+r\\w+, acheteur, titula\\w+, tarjeta, pag[ao]\\w*, comprador\\w*, acquirente, intesta\\w+, \\w*kaart\\w*, beta+l\\w+, klant, \\w*boeker`,
  'i',
);
export const BYSTANDER_ABOVE =
  /\n(?:\w{1,12} )?(?:contact|card ?holder|karteninhaber|titula|booker|(?:booked|approved|requested|arranged|paid) by|bill(?:ing| to)|invoice (?:to|address)|rechnungs(?:a|empf)|(?:d[ei] )?fac?t+u+ra|approver|coordonnees|kontakt|datos de contacto|contatt[oi])[a-z ]{0,16}:?\n{1,2}(?:\w{1,4}\.? )?$/i;
export const SIGN_OFF_BEFORE =
  /\b(?:regards|thanks|thank you|cheers|best|wishes|sincerely|grue?ss?e?n?|cordialement|saludos?|saluti|groet(?:en)?)[,.!]?\n{1,2}(?:i\. ?[av]\. )?(?:\w{2,4}\.? )?$/i;
export const SIGNATURE_AFTER =
  /^(?:\n| ?[|,-] )(?:[a-z&]{1,12} ){0,3}(?:travel|logistics|operations|office|account) (?:[a-z&]{1,12} ){0,2}(?:co-?ordinator|manager|consultant|assistant|executive|agent)/i;
export const ADDRESS_AFTER =
  /^\n{1,2}(?:.{1,40}\n){1,2}(?:[A-Z]{1,2}-)?\d{4,5} [A-Z][A-Za-z -]{2,30}(?:\n|$)/;
export const HEAD_COUNT =
  /\b(\d{1,2}) ?(?:x )?(?:adults|passengers|travell?ers|erwachsene|reisende|adultes|passagers|adultos|pasajeros|adulti|passeggeri|volwassenen)\b|¤ (?:\+ ?|and )(\d\d?)(?= other| more|$)/gim;

/** Words that stand beside a name, in capitals too, and are no part of it. */
export const NOT_A_NAME = anyOf(
  `${FLIGHT_WORD}, adults?, adt, child, infant, e?-?t(?:icke|k)ts?, n[or](?=\\.), member\\w*, \\w+ (?:rewards|club), \\w{3,12}(?:bonus|miles|plus), seats?, numbers?, names?, details, information, receipt, type, booking, reference,
  confirmation, confirmed, reservation, itinerary, frequent, flyer, flying, skywards, class, economy, business, cabin, bags?, baggage, luggage, checked, fares?, total, price,
  tax(?:es)?, charges?, fees?, duty, services?, rights, notice, from, to, date, departure, departs?, arrival, gate, terminal, status, and, the, your, you, for, with, is, are, has,
  must, will, please, passengers?, travell?ers?, airlines?, airways, air, airport, outbound, inbound, return, (?:go|com|depart|return|arriv)ing, boarding, check, passport, documento?, id, travel, meal, extras,
  summary, payment, contact, important, und, ihre?, sitz(?:platz)?, erwachsener?, gepae?ck, ticketnummer, buchung\\w*, hinflug, ruckflug, datum, klasse, et, votre, siege, adulte?,
  billet, bagages?, aller, retour, numero, asiento, adult[oi], billete, equipaje, vuelta, posto, biglietto, bagaglio, andata, ritorno, stoel, nom, nombre, nome, person, kg, or, none, not,
  code, codigo, codice, reserva, fecha, eur, usd, gbp, chf, aud, cad, dkk, pln, czk, jpy, brl, mxn, \\w*preis, \\w*betrag, summe, prix, montant, precio, importe, prezzo, totale, totaal`,
  'i',
);

export const SEAT = anyOf(
  `seat(?:s|ing|ed)?, sitz(?:e|plae?tz\\w*)?, plae?tze?, sieges?, places?(?=\\W{1,3}\\d), asientos?, post[oi], stoel(?:en|nummers?)?, zitplaats\\w*, assentos?, poltronas?, lugar(?:es)?,
  (?:sitt)?plats(?:er)?, sete, sae?de, istumapaikka, miejsce, sedadlo, ulohely, koltuk`,
);
export const BAGGAGE = anyOf(
  `bags?, baggage, luggage, allowance, \\w{0,12}gepae?ck\\w*, \\w{0,8}bagages?, equipaje, franquicia, bagaglio, bagagem`,
);
export const REFERENCE =
  anyOf(`(?:booking|reservation|confirmation)(?: (?:reference|ref|code|number|no|id))?, references?, ref, (?:record )?locator, pnr, conf, file ?key, rloc,
  check-in[ -](?:code|reference), referen(?:tie|cia|z), riferimento, airline[ -]?code, airline(?=: [a-z]{0,5}\\d), loc(?=\\.), (?:incheck)?cod(?:e|igo|ice) [a-z -]{0,40}(?:check-in|airline|aerolinea|compagni[ae]|luchtvaart)[a-z ]{0,12}(?=:),
  (?:flug)?buchung(?:s(?:code|nummer|ref(?:erenz)?|nr|bestae?tigung))?, reserv(?:ierung|ation)s(?:code|nummer), (?:bestae?tigungs|bevestigings|reserverings)(?:code|nummer|nr), dossier, reserva(?:cion)?, localizador,
  \\w{2,24}(?=\\.?: {1,2}\\w\\w/\\w{5,7}\\b(?!/| M[RS])),
  confirmac(?:ion|ao), prenotazione, conferma, boekings(?:code|nummer|referentie),
  (?:booking|boknings|bestillings)(?:referen\\w+|referanse|nummer), varaus(?:tunnu|numero)\\w*, rezer[vw]a[cs]\\w+, foglalasi, visszaigazolo`);
export const AIRLINE_WORD =
  /\b(?:airline|carrier|vendor|cia\b|aere[oa]|flight|check-in|fluggesellschaft|compagnie|aerolinea|compagnia|compan[hi]i?a|luchtvaart)/i;
export const WAY_OUT = anyOf(`out(?:bound|ward)?, hin(?:flug)?, aller, ida, andata, heen\\w*`, 'i');
export const WAY_HOME = anyOf(
  `back, home, return(?:ing)?, inbound, (?:zu)?rue?ck(?:flug)?, retour, vuelta, volta, ritorno, terug\\w*`,
  'i',
);
