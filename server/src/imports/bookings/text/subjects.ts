import { anyOf } from './scanner';
import {
  ARRIVAL,
  BAGGAGE,
  CONFIRMED,
  DEPARTURE,
  FLIGHT_WORD,
  OTHER_MOMENT,
  PAPERWORK_MOMENT,
  SEAT,
} from './vocabulary';

// What a sentence is about, in the languages of the vocabulary.

const HELP_DESK = `office, buro, bureau, oficina, ufficio, kantoor, call, of hours, (?:an)?ruf\\w*, (?:tele?)?(?:ph|f)on\\w*, tel, customer, help\\w*, daily, every day, kunden\\w*, taglich, erreich\\w*,
  clients?, client[ei]s?, tous les jours, todos (?:los|os) dias, tutti i giorni, klanten\\w*, dagelijks, bereikbaar, on leave`;
const EXTRAS = `hotel\\w*, rooms?, nights?, cars?, rental, hire, parking, lounge, trains, bus(?:es)?, shuttle, transfer (?:to|from) the, taxi, navett[ae], insurance, zimmer, mietwagen, \\w*versicherung, voiture, assurance,
  coche, seguro, noleggio, assicurazione, huurauto, \\w*verzekering`;
const OFFERS = `offers?, sale, save, deals?, discount, vouchers?, new (?:routes?|for), (?:book|cancel) by, from [£€$], miles, points, angebote?, gutschein\\w*, offres?, of+ert[ae]s?, aanbieding\\w*`;
const TERMS = `polic(?:y|ies), conditions?, terms, fares?, fees?, penalt\\w+, valid\\w*, \\w*refund\\w*, cancell?ations?, \\w*bedingungen, tari\\w+, gultig\\w*,
  \\w*erstatt\\w+, stornierung\\w*, valable, rembours\\w+, annulation, re+mbols\\w+, cancelacion, condic\\w+, condizioni, rimbors\\w+, geldig, \\w*voorwaarden`;
const AS_SOON_AS = `once, as soon as, sobald, des que, une fois, en cuanto, una vez, appena, zodra, assim que`;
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
/** What every confirmation denies something about. */
export const ROUTINE = anyOf(
  [
    BAGGAGE.source,
    SEAT.source,
    EXTRAS,
    TERMS,
    `e?-?mails?, courriel, correo, print\\w*, boarding (?:pass|card)\\w*, bordkarte, embarque\\w*, imbarco, instapkaart, paper, (?:tax|vat|an) invoice, do[ck]ument\\w*,
    pass[ae]?port\\w*, visas?, check[- ]?in, meals?, upgrade, without, forget, vergess\\w+, oubli\\w+, olvid\\w+, dimentic\\w+, vergeet, esquec\\w+, wait, why not`,
  ].join(', '),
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
  (?<!\\bno )approval, no approval(?! (?:is )?(?:required|needed)), propos\\w+, suggest\\w+, draft, quoted?, basket, (?:are|still) processing, being processed, credit note, refund (?:notice|confirmation|request\\w*), gutschrift, price alert, (?:recent|saved) search, voided, expired, lapsed, released, failed, declined, refused, rejected, unsuccessful,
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
/** Something must still be done to get the ticket, or the booking ends. */
export const STILL_TO_DO = anyOf(
  `(?<!(?:pleased|happy|delighted|glad|writing|like|is|need) )to (?:get|keep|secure|confirm|complete|finali[sz]e|issue|guarantee) (?:your|this|these|the) (?:tickets?|booking|reservation|flights?|price|fare),
  (?:keeping|holding|locked(?: in)?|frozen) (?:this|your|the) (?:price|fare), or (?:\\w+ ){1,2}will (?:lapse|expire|be (?:cancell?ed|released)), no tickets? (?:has|have) (?:yet )?been issued, (?:select|book) this flight, sign(?:ed|s)?[ -](?:it )?off,
  (?:para|pour|per) (?:emitir|emett?e?re|(?:conf[ie]rm|finali[sz]|complet)[ae]re? (?:la|[st]u|votre) (?:reserva|prenotazione)\\w*), (?:buchung|reservierung) abzuschlies+en, boeking (?:af te ronden|te bevestigen)`,
);
/** Other mail that gives an itinerary in full. */
export const NOT_A_SALE = anyOf(
  `(?<!now,? )pay later, time to think, refund receipt, (?:ricevuta|conferma) di rimborso, (?:recu|avis) de remboursement, (?:recibo|confirmacion) de reembolso, erstattungsbe\\w+,
  accept or (?:decline|reject), (?:flight|travel|trip|e-?) ?credit(?! card), (?:booking|travel|trip|reservation) request, (?:not|isn't) (?:yet )?(?:a|your) (?:booking )?confirmation,
  (?:buchungs|reise)an(?:frage|trag), keine \\w*bestatigung, demande de reservation, pre-?reserva\\w*, solicitud de reserva, richiesta di prenotazione, (?:boekings|reis)aanvraag, (?:en|in) op[tz]i(?:one?|e)`,
);
/** Money that goes to the buyer. */
export const MONEY_BACK = anyOf(
  `(?:back|returned|credited|refunded|reimbursed|repaid) (?:on|in)?to (?:your|the original) (?:\\w+ )?(?:card|account|visa|mastercard|amex|wallet|payment|form),
  we(?:'ve| have) (?:now )?(?:refunded|credited|reimbursed), (?:amount|total) (?:refunded|credited)`,
);
/** A confirmation has nothing to be sorry for. */
export const REGRET = anyOf(
  `sorry, regret\\w*, unfortunately, leider, bedauer\\w+, malheureusement, desolee?s?, lamenta\\w+, sentimos, purtroppo, spiacenti, helaas, infelizmente`,
);
export const BOOKED = anyOf(
  `${CONFIRMED.source}, confirmation(?! ?(?:[#:]|n[ou]|code)), (?:re)?booked, (?:booking|purchase) is (?:now )?complete, ha(?:s|ve) (?:been )?(?:changed|completed), seat is reserved, (?:is ready|esta (?:pronta|list[oa])), ticketed, (?:pleased to|we) confirm, confirm(?:on|amo)s, confermiamo, issued, (?:e-?|electronic )tickets?, ticket ?(?:n[our]\\w*|#), \\d{3}[- ]\\d{10}, receipt, invoice, paid, purchased, payment of, all set,
  boarding, check(?:ed)?[- ]?in, for booking, confirms your, gebucht, ausgestellt, bestatigen? (?:ich|wir|ihnen), (?<!keine )\\w*bestatigung, bezahlt, danke? fur (?:ihre|deine) buchung, avoir reserve, merci pour votre (?:reservation|achat), gracias por [st]u (?:compra|reserva), billet, paye, recu, confirmacion, billetes?, emitid[oa]s?, pagado, recibo,
  conferma, prenotat[oi], biglietto, pagato, ricevuta, acquist\\w+, \\w*bevestiging, geboekt, betaald, confirmacao, bilhete, \\w*bekr(?:a|ae|e)ft\\w+, \\w*vahvist\\w+, potwierdz\\w+, potvrz\\w+, visszaigazol\\w+, onay\\w*`,
);
/** A hold or an order says these too. */
export const MAYBE_BOOKED = anyOf(
  `successful\\w*, \\d{13}, itinerary, manifest, brief, for (?:choosing|flying), reiseplan, reiseverlauf`,
);
export const DEADLINE = anyOf(
  `until, before, deadline, latest, spatestens, bis, jusqu'au, avant, hasta el, antes de, entro`,
);
export const NOT_YET = anyOf(`${AS_SOON_AS}, will, when, if, whether, to be, wenn`, 'i');
/** A sentence that could not unsettle a booking. */
export const COURTESY = anyOf(
  [
    OTHER_MOMENT.source,
    HELP_DESK,
    EXTRAS,
    `[ck]alend\\w+, h?esit\\w+, zogern, dudes?, aarzel\\w*, appointment, have a, questions, fragen, emergency, passport, e-?mail, (?:your|checked|hand|cabin) (?:bag\\w*|luggage), thank\\w*, dank\\w*, merci (?:d'avoir|pour), gracias, grazie, bedankt, obrigad[oa], here (?:is|are|you), here's, attached, below, details, forward to, enjoy, wish\\w*, welcome, get ready,
    anbei, wunsch\\w+, voici, ci-\\w+, souhait\\w+, adjunt[oa], deseamos, ecco, auguriamo, hierbij, wensen, local\\w*, ortszeit\\w*, operated, durchgefuhrt, opere, operad[oa], operato, uitgevoerd, sent from, not reply`,
  ].join(', '),
  'i',
);
/** A sentence about closing the deal, or about somebody other than its reader. */
export const DEALING = anyOf(
  `i, me, s?he, him, they, this one, ${AS_SOON_AS}, pay\\w*, price\\w*, fares?, lock\\w*, keep, hold\\w*, held, option, might, like, want, prefer, until, waiting, warte[nt]?, attend\\w+, espera, attes\\w+, wacht\\w*, not, \\w+n't, bis, ich, nicht, \\w*preis, \\w*zahl\\w+, prix, jusqu, pas, accord,
  precio, pag\\w+, hasta, non?, prezzo, entro, mi, prijs, betal\\w+, niet, preco, nao`,
  'i',
);
export const GOOD_STATUS = new RegExp(
  `${BOOKED.source}|^(?:schedul|activ|open|complet|approved|accepted|valid|okay|emitid|emess|emis)`,
  'i',
);
export const OWN_BOOKING = anyOf(
  `(?:your|this|his|her|the above|ihre?[nrs]?|diese[rs]?|votre|ce|cette|[st]u[oa]?|est[ae]|quest[oa]|uw|je|deze|seu) (?:\\w+ )?(?:booking|reserv|flight|ticket|trip|order|payment|card|buchung|flug|zahlung|vol|billet|paiement|vuelo|pago|prenotazione|biglietto|pagamento|boeking|vlucht|betaling|voo)\\w*,
  the (?:return|(?:out|in)bound|(?:out|home|on)ward)`,
  'i',
);
