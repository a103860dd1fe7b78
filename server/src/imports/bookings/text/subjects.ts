import { anyOf } from './scanner';
import { ARRIVAL, BAGGAGE, DEPARTURE, FLIGHT_WORD, OTHER_MOMENT, PAPERWORK_MOMENT, SEAT } from './vocabulary';

// What a sentence is about, in the languages of the vocabulary.

const HELP_DESK = `office, buro, bureau, oficina, ufficio, kantoor, call, of hours, (?:an)?ruf\\w*, (?:tele?)?(?:ph|f)on\\w*, tel, customer, help\\w*, daily, every day, kunden\\w*, taglich, erreich\\w*,
  clients?, client[ei]s?, tous les jours, todos (?:los|os) dias, tutti i giorni, klanten\\w*, dagelijks, bereikbaar, on leave`;
const EXTRAS = `hotel\\w*, rooms?, nights?, cars?, rental, hire, parking, lounge, trains, bus(?:es)?, shuttle, transfer (?:to|from) the, taxi, navett[ae], insurance, zimmer, mietwagen, \\w*versicherung, voiture, assurance,
  coche, seguro, noleggio, assicurazione, huurauto, \\w*verzekering`;
const OFFERS = `offers?, sale, save, deals?, discount, vouchers?, new (?:routes?|for), (?:book|cancel) by, from [£€$], miles, points, angebote?, gutschein\\w*, offres?, of+ert[ae]s?, aanbieding\\w*`;
const TERMS = `polic(?:y|ies), conditions?, terms, fares?, fees?, penalt\\w+, valid\\w*, \\w*refund\\w*, cancell?ations?, \\w*bedingungen, tari\\w+, gultig\\w*,
  \\w*erstatt\\w+, stornierung\\w*, valable, rembours\\w+, annulation, re+mbols\\w+, cancelacion, condic\\w+, condizioni, rimbors\\w+, geldig, \\w*voorwaarden`;
const MONEY = `paid, payments?, invoice, receipt, charged, due, \\w*zahlung\\w*, rechnung\\w*, paiement, fac?t+u+r[ae]?, pago, pagamento, emissao, betaling`;

/** A time, date or route in such a sentence is no flight's. */
export const ANOTHER_SUBJECT = anyOf(
  [
    OTHER_MOMENT.source,
    PAPERWORK_MOMENT.source,
    BAGGAGE.source,
    HELP_DESK,
    EXTRAS,
    OFFERS,
    TERMS,
    MONEY,
    `events?, meeting, purpose, (?:between|zwischen|entre|tussen)(?= \\d)`,
  ].join(', '),
  'i',
);
/** Such a sentence may correct the flights, whatever else it is about. */
export const CHANGE = anyOf(
  `now (?:leaves|departs|lands|arrives), instead, same (?:flight|one), moved, retimed, rescheduled, delayed, verschoben, verspatet, stattdessen, (?:retard|report|decal)ee?,
  retrasado, posticipato, vertraagd, atrasado`,
  'i',
);
/** A sentence with none of these words has a subject of its own. */
export const OF_A_FLIGHT = anyOf(
  [
    FLIGHT_WORD,
    DEPARTURE.source,
    ARRIVAL.source,
    CHANGE.source,
    `it, that, now, fl(?:y|ies|ying), plane, return\\w*, (?:out|in)bound, home, back, ruck\\w+, retour, vuelta, ritorno, terug\\w*, regresso`,
  ].join(', '),
  'i',
);
/** Whatever is said of these, the flight stands. */
export const ASIDE = anyOf(
  [
    BAGGAGE.source,
    `(?<!(?:flights?|tickets?) and (?:\\w{3,4} )?)${anyOf(EXTRAS).source}, insured, (?:see|view|read)\\w* this (?:e-?mail|message)`,
    `print\\w*, boarding, bordkarte, embarque\\w*, imbarco, instapkaart, paper, (?:tax|vat|an) invoice, do[ck]ument\\w*, pass[ae]?port\\w*, (?<!(?:your|the|to|by) )visas?, check[- ]?in, security, meals?, upgrade, [ck]alend\\w+,
    forget, vergess\\w+, oubli\\w+, olvid\\w+, dimentic\\w+, vergeet, esquec\\w+, h?esit\\w+, zogern, dudes?, aarzel\\w*, not (?:reply|respond|click), originated from, no need, no further action, need to (?:know|do anything), a copy, card statement, operated by,
    forward to(?! (?:receiving|hearing|your (?!trip|flight))), (?<!you )on board, (?:presented|reference) at the airport, (?:sent|generated) automatically, antworten sie nicht, pas (?:y )?repondre,
    seat (?:reservation|selection), errors, discrepanc\\w+, dargestellt, vediamo l'ora, your seat (?:is reserved|has changed)`,
  ].join(', '),
  'i',
);
/** What every confirmation denies something about. */
export const ROUTINE = anyOf(
  [ASIDE.source, SEAT.source, TERMS, `e?-?mails?, courriel, correo, without, wait, why not`].join(', '),
  'i',
);

export const NOT_A_FIRST_NAME = /^(?:Max|Will|Bill|Mark|May|Jan|April|June|August|Miles|Grant|Per|Ida)$/;

const NOT = `not|\\w+n't|cannot|unable|no longer|nicht|pas|no(?= se| ha| hemos| esta| puede| viaja| vuela)|non(?= )|niet|nao`;
const BOOKING_OR_FLYING =
  `confirm|book|issu|ticket|paid|complet|process|fly|travel|com[ei]|go(?:ing)?\\b|operat|on\\b|make it|clear|bestatig|gebucht|ausge?stell|ausstell|flieg|reis|statt|durchgef|
  emis|emit|reserv|voyag|part|viaj|vuel|confer|emess|prenot|vol|bevestig|geboekt|vlieg`.replace(/\n */, '');
export const DENIAL = anyOf(`(?:${NOT})(?: [a-z]{1,8}){0,3} (?:${BOOKING_OR_FLYING})\\w*`);
/** Not bought yet, or no longer. */
export const UNDECIDED = anyOf(
  `holding(?! (?:a|an|company)\\b), (?<!(?:data|details|information) (?:is |are )?)held(?! (?:in|liable|responsible)), provisional\\w*, tentative\\w*, pencill?ed, pending, await(?!s[!.])\\w*, unpaid, unticketed, outstanding(?! \\w+\\W{1,4}0[.,]00), not yet,
  (?<!\\bno )approval(?!.{0,20} (?:was|been) (?:accepted|granted)), no approval(?! (?:is )?(?:required|needed)), propos\\w+, suggest\\w+, draft, quoted?(?! amount), basket, (?:are|still) processing, being processed, price alert, (?:recent|saved) search, voided, expired, lapsed, released, failed, declined, refused, rejected, unsuccessful,
  incomplete, listed for, space[- ]available, subject to (?:load|space), suspended, delayed, postponed, instead, replaces, taken off, offloaded, (?:remov|dropp)ed from, as a no-show, under review, verifying,
  in bearbeitung, noch nicht, en cours de (?:verification|traitement), pas encore, verificando, en proceso, (?:todavia|aun) no, in verifica, non ancora, in behandeling, nog niet, ignore, disregard, (?:previous|old|original) (?:passenger|travell?er|name),
  (?:moved|switched|rebooked) (?:him|her|them), vorlaufig\\w*, unverbindlich\\w*, ausstehend, \\w*vorschlag, flugangebot, genehmigung, fehlgeschlagen, abgelehnt, verfallen, verspatet,
  provisoire, devis, en attente, refusee?, expiree, retardee?, presupuesto, pendiente, rechazad[oa], caducad[oa], retrasado,
  provvisori[oa], preventivo, in attesa, rifiutat[oa], scadut[oa], voorlopige?, voorstel, mislukt, geweigerd, verlopen, vertraagd, pendente, recusad[oa]`,
);
export const REQUEST = anyOf(
  `(?:please|pls|(?:can|could|would) you|(?:shall|should) I|ok to|want me to)(?: please)? (?:book|cancel|change|rebook|hold|issue|ticket),
  (?:to|should|I) go ahead, (?:complete|finish|continue|resume) your (?:booking|purchase|search), bitte (?:buchen|stornieren|umbuchen), merci d(?:'annuler|e reserver)`,
);
export const UNPAID = anyOf(
  `pay (?:\\w+ ){0,4}(?:by|before|within)(?= ¤| \\d), must be (?:issued|ticketed|paid|purchased) (?:by|before), ticket(?:ing)? (?:deadline|time limit), last (?:day|date) to (?:ticket|purchase), (?:we|payment) (?:could not|couldn't|were unable),
  konnten? (?:\\w+ ){0,4}nicht, (?:n'avons|n'a) pas pu, no (?:hemos|se ha) podido, non (?:siamo riusciti|e stato possibile), nao foi possivel, is niet gelukt`,
);
/** Other mail that gives an itinerary in full. */
export const NOT_A_SALE = anyOf(
  `(?<!now,? )pay later, time to think, accept or (?:decline|reject), (?:booking|travel|trip|reservation) request, (?:not|isn't) (?:yet )?(?:a|your) (?:booking )?confirmation,
  (?:buchungs|reise)an(?:frage|trag), keine \\w*bestatigung, demande de reservation, pre-?reserva\\w*, solicitud de reserva, richiesta di prenotazione, (?:boekings|reis)aanvraag, (?:en|in) op[tz]i(?:one?|e)`,
);
/** A confirmation has nothing to be sorry for. */
export const REGRET = anyOf(
  `sorry, regret\\w*, unfortunately, leider, bedauer\\w+, malheureusement, desolee?s?, lamenta\\w+, sentimos, purtroppo, spiacenti, helaas, infelizmente`,
);
/** A sentence that could not unsettle a booking. */
export const COURTESY = anyOf(
  [
    OTHER_MOMENT.source,
    HELP_DESK,
    `appointment, have a, questions, reach you, changes online, fragen, emergency, e-?mail, thank\\w*, dank\\w*, merci (?:d'avoir|pour), gracias, grazie, bedankt, obrigad[oa], here (?:is|are|you), here's, attached, below, deta(?:il|ll|lh)\\w*, summary, upcoming, message, automat\\w+, enjoy, wish\\w*, welcome, get ready,
    freuen, finden sie, nachricht, remercions, trouverez, di seguito, hieronder,
    anbei, wunsch\\w+, voici, voila, ci-\\w+, souhait\\w+, adjunt[oa], deseamos, ecco, auguriamo, hierbij, wensen, local\\w*, ortszeit\\w*, operated, durchgefuhrt, opere, operad[oa], operato, uitgevoerd, sent from, verstuurd vanaf,
    please (?:carefully )?(?:verify|check|review|read|bring|keep), add (?:it|this|these), plann?(?:ing)?, browser, manage, app(?:lication)?, in allegato, a disposizione, aqui tienes?, bijlage, \\w*welkom\\w*, abaixo`,
  ].join(', '),
  'i',
);
export const GOOD_STATUS =
  /^(?:conf[ie]rm|bestatig|bevestig|(?:re)?booked|gebucht|ticketed|issued|ausgestellt|emi[st]|emess|paid|paye|paga[dt]|bezahlt|purchased|check|boarding|schedul|activ|open|complet|approved|accepted|valid|okay)/i;
export const OWN_BOOKING = anyOf(
  `(?:your|this|his|her|the above|ihre?[nrs]?|diese[rs]?|votre|ce|cette|[st]u[oa]?|est[ae]|quest[oa]|uw|je|deze|seu) (?:\\w+ )?(?:booking|reserv|flight|ticket|trip|order|payment|card|buchung|flug|zahlung|vol|billet|paiement|vuelo|pago|prenotazione|biglietto|pagamento|boeking|vlucht|betaling|voo)\\w*,
  the (?:return|(?:out|in)bound|(?:out|home|on)ward)`,
  'i',
);
