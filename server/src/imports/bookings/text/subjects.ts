import { anyOf } from './scanner';
import { ARRIVAL, BAGGAGE, DEPARTURE, FLIGHT_WORD, OTHER_MOMENT, PAPERWORK_MOMENT, SEAT } from './vocabulary';

// What a sentence is about, in the languages of the vocabulary.

const HELP_DESK = `office, buro, bureau, oficina, ufficio, kantoor, call, of hours, (?:an)?ruf\\w*, (?:tele?)?(?:ph|f)on\\w*, tel, customer, help\\w*, daily, every day, kunden\\w*, taglich, erreich\\w*,
  clients?, client[ei]s?, tous les jours, todos (?:los|os) dias, tutti i giorni, klanten\\w*, dagelijks, bereikbaar, on leave`;
const EXTRAS = `hotel\\w*, rooms?, nights?, cars?, rental, hire, parking, lounge, trains, (?:mini)?bus(?:es)?, cab, vans, vehicle, zug, shuttle, transfer (?:to|from) the, taxi, navett[ae], insurance, zimmer, mietwagen, \\w*versicherung, voiture, assurance,
  coche, seguro, noleggio, assicurazione, huurauto, \\w*verzekering`;
const OFFERS = `offers?, sale, save, deals?, discount, vouchers?, new (?:routes?|for), (?:book|cancel) by, from [£€$], miles, points, angebote?, gutschein\\w*, offres?, of+ert[ae]s?, aanbieding\\w*`;
const TERMS = `polic(?:y|ies), conditions?, terms, fares?, fees?, penalt\\w+, valid\\w*, \\w*refund\\w*, cancell?ations?, \\w*bedingungen, tari\\w+, gultig\\w*,
  \\w*erstatt\\w+, stornierung\\w*, valable, rembours\\w+, annulation, re+mbols\\w+, cancelacion, condic\\w+, condizioni, rimbors\\w+, geldig, \\w*voorwaarden`;
const MONEY = `tax(?:es|en)?, total, \\w{0,16}gebuhr\\w*, paid, payments?, invoice, receipt, charged, due, \\w*zahlung\\w*, rechnung\\w*, paiement, fac?t+u+r[ae]?, pago, pagamento, emissao, betaling`;

/** Such a booking may give the flights, but does not vouch for them. */
export const BOOKING_OF_AN_EXTRA = anyOf(
  `(?<!(?:and|[+&,]) )(?:hotel|parking|transfer|lounge|taxi|car (?:hire|rental)) (?:booking|reservation|confirmation)(?! ?(?:[:#]|n[ou]|ref))`,
  'i',
);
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
    `by \\d+, registered, hangar, also (?:fly\\w*|from), [a-z]{1,2}\\d\\w? \\d[a-z]{2}, (?:first|last) train, trip name, next race, events?, meeting, purpose, (?:between|zwischen|entre|tussen)(?= \\d)`,
  ].join(', '),
  'i',
);
/** Such a sentence may correct the flights, whatever else it is about. */
export const CHANGE = anyOf(
  `now (?:leaves|departs|lands|arrives), instead(?! of (?:to )?you), after all, any ?more, same (?:flight|one)s?, moved, retimed, rescheduled, delayed, verschoben, verspatet, stattdessen, (?:retard|report|decal)ee?,
  retrasado, posticipato, vertraagd, atrasado`,
  'i',
);
export const ANOTHER_VERSION =
  /\b(?:new|now|revis|estim|expect|actual|updat|chang|neu|nouv|nuev|nuov|nieuw)/i;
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
    `print\\w*, boarding, bordkarte, embarque\\w*, imbarco, instapkaart, paper, papier\\w*, rechnung folgt, government approval, held in our, checking in, (?:tax|vat|an) invoice, do[ck]ument\\w*, pass[ae]?port\\w*, (?<!(?:your|the|to|by) )visas?, check[- ]?in, security, meals?, upgrade, [ck]alend\\w+,
    forget, vergess\\w+, oubli\\w+, olvid\\w+, dimentic\\w+, vergeet, esquec\\w+, h?esit\\w+, zogern, dudes?, aarzel\\w*, not (?:reply|respond|click), originated from, not (?:applicable|selected|assigned), confiden[tcz]i[ae]l\\w*, vertraulich\\w*, intended recipient, liability, viruses, no need, no (?:further )?action, nothing (?:else|more|further), (?:do not|don't) need, can(?:'t|not) wait, need to (?:know|do anything), (?:everything|all|what) you(?:'ll| will)? need, you(?:'ll| will| may)? need (?:it|this|these|them), to manage, a copy, card statement, operated by,
    forward to(?! (?:receiving|hearing|your (?!trip|flight))), (?<!you )on board, (?:presented|reference) at the airport, (?:sent|generated) automatically, antworten sie nicht, pas (?:y )?repondre,
    (?:keep|retain|save) this (?:e-?mail|confirmation|receipt), bewahren sie, conservez, bewaar, transfer(?:r?able|red(?<=be transferred)), ubertragbar, overdraagbaar, cedibile, names? (?:must|match\\w*), atol, passenger information,
    automatisch (?:erstellt|generiert), avios, co2, earn(?:ed)?, (?:we )?recommend arriving, (?:will|to) appear (?:as|on), you(?:'ll| will) need your, invoice (?:will|to) follow, fail(?:ure)? to show,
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
  `confirm|book|issu|ticket|paid|complet|process|fly|travel|com[ei]|go(?:ing)?\\b|operat|on\\b|make it|clear|bestae?tig|gebucht|ausge?stell|ausstell|flieg|reis|statt|durchgef|
  emis|emit|reserv|voyag|part|viaj|vuel|confer|emess|prenot|vol|bevestig|geboekt|vlieg`.replace(/\n */, '');
export const DENIAL = anyOf(`(?:${NOT})(?: [a-z]{1,8}){0,3} (?:${BOOKING_OR_FLYING})\\w*`);
export const NOT_YET_BOUGHT = anyOf(
  `holding(?! (?:a|an|company)\\b), (?<!(?:data|details|information) (?:is |are )?)held(?! (?:in|liable|responsible)), provisional\\w*, tentative\\w*, pending, await(?!s(?:[!.,]|\\n| you\\b))\\w*, unpaid, unticketed, outstanding(?! \\w+\\W{1,4}0[.,]00), not yet,
  (?<!\\b(?:no|not (?:require|need)) )approval(?!.{0,20} (?:was|been) (?:accepted|granted)), no approval(?! (?:is )?(?:required|needed)), propos\\w+, suggest\\w+, draft, quoted?(?! amount| (?:this|your|it|when|ref\\w*)\\b), basket, (?:are|still) processing, being processed, price alert, (?:recent|saved) search,
  (?:almost|nearly)(?! time), (?:one|last|final) (?:more )?step, fast (?:geschafft|fertig), presque, casi, quasi, bijna, quase, incomplete, under review, verifying,
  in bearbeitung, noch nicht, en cours de (?:verification|traitement), pas encore, verificando, en proceso, (?:todavia|aun) no, in verifica, non ancora, in behandeling, nog niet,
  vorlaufig\\w*, ausstehend, \\w*vorschlag, flugangebot, (?<!keine )genehmigung, provisoire, en attente, pendiente, provvisori[oa], in attesa, voorlopige?, voorstel, pendente`,
);
/** "Approval: not required", or "Outstanding: 0.00" */
export const DISMISSED_AFTER =
  /^(?: \w{2,12}){0,2}\W{1,4}(?:not (?:required|needed)|nicht (?:erf|no)|non? (?:requ|rich|nec)|none|n\/a|(?:auto-)?approved|granted|erteilt|genehmigt|(?:[A-Z]{3} )?0[.,]00)/i;
/** These can be said of a flight that has a ticket. */
export const NO_LONGER_FIRM = anyOf(
  `voided, expired, lapsed, released, failed, declined, refused, rejected, unsuccessful, listed for, space[- ]available, subject to (?:load|space), suspended, delayed, postponed,
  instead(?! of (?:to )?you), replaces, taken off, offloaded, (?:remov|dropp)ed from, as a no-show, ignore, disregard, (?:previous|old|original) (?:passenger|travell?er|name),
  (?:moved|switched|rebooked) (?:him|her|them), fehlgeschlagen, abgelehnt, verfallen, verspatet, refusee?, expiree, retardee?, rechazad[oa], caducad[oa], retrasado,
  rifiutat[oa], scadut[oa], mislukt, geweigerd, verlopen, vertraagd, recusad[oa]`,
);
export const REQUEST = anyOf(
  `(?:please|pls|(?:can|could|would) you|(?:shall|should) I|ok to|want me to)(?: please)? (?:book|cancel|change|rebook|hold|issue|ticket),
  shall I(?=\\?), (?:I|we) (?:could|can|would) (?:also )?(?:move|offer|put|switch|go with|suggest), (?:to|should|I) go ahead, (?:complete|finish|continue|resume) your (?:booking|purchase|search), bitte (?:buchen|stornieren|umbuchen), merci d(?:'annuler|e reserver)`,
);
export const UNPAID = anyOf(
  `pay (?:\\w+ ){0,4}(?:by|before|within)(?= ¤| \\d), must be (?:issued|ticketed|paid|purchased) (?:by|before), ticket(?:ing)? (?:deadline|time limit), last (?:day|date) to (?:ticket|purchase), (?:we|payment) (?:could not|couldn't|were unable),
  (?:if you(?:'d| would)? (?:like|want|wish) (?:me |us )?to|ready to) (?:proceed|go ahead|accept), give (?:me|us) the go-ahead, (?:continue|proceed) to (?:payment|checkout), fest (?:zu )?buchen, zahlungseingang(?<=nach \\w+),
  (?:\\d{4}|payment|card|zahlung|paiement|pago)\\W{1,3}(?:declined|failed|refused|abgelehnt|fehlgeschlagen|refusee?|rechazad[oa]|rifiutat[oa]),
  option (?:expire|lapse|until|till|lauft|bis|uber|verfall|jusqu|valable)\\w*, option(?:s(?:best|frist|buch)\\w+| date), (?:on|under) option,
  konnten? (?:\\w+ ){0,4}nicht, (?:n'avons|n'a) pas pu, no (?:hemos|se ha) podido, non (?:siamo riusciti|e stato possibile), nao foi possivel, is niet gelukt`,
);
/** Other mail that gives an itinerary in full. */
export const NOT_A_SALE = anyOf(
  `(?:am|are|I'm|we're) holding, pencill?ed, unverbindlich\\w*, non-binding, (?:your|compensation) claim, disrupted flight, eingangsbestae?tigung, checking (?:the )?availability, prufen .{0,20}verfugbarkeit, devis, presupuesto, preventivo, (?<!now,? )pay later, time to think, accept or (?:decline|reject), (?:booking|travel|trip|reservation) request, (?:not|isn't) (?:yet )?(?:a|your) (?:booking )?confirmation,
  (?:buchungs|reise)an(?:frage|trag), keine \\w*bestae?tigung, demande de reservation, pre-?reserva\\w*, solicitud de reserva, richiesta di prenotazione, (?:boekings|reis)aanvraag, (?:en|in) op[tz]i(?:one?|e)`,
);
/** A confirmation has nothing to be sorry for. */
export const REGRET = anyOf(
  `sorry(?!,? (?:it's in|(?:for|about) the (?:delay in|wait|late|slow)|(?:I )?forgot|(?:it|this) took|to (?:be|keep|have kept))), regret\\w*, unfortunately, leider, bedauer\\w+, malheureusement, desolee?s?, lamenta\\w+, sentimos, purtroppo, spiacenti, helaas, infelizmente`,
);
/** A sentence that could not unsettle a booking. */
export const COURTESY = anyOf(
  [
    OTHER_MOMENT.source,
    HELP_DESK,
    `appointment, have a, questions, reach you, changes online, fragen, emergency, e-?mail, thank\\w*, dank\\w*, merci (?:d'avoir|pour), gracias, grazie, bedankt, obrigad[oa], ta[ck]?k, kiitos, dziekuj\\w+, dekuj\\w+, koszon\\w+, tesekkur\\w*, riepilogo, estos son, (?<=^|: )(?:itinerario|itineraire|ricevuta|recibo) d\\w+ (?:\\w+ )?(?:via[jg]\\w+|voyage), here (?:is|are|you), here's, attached, below, deta(?:il|ll|lh)\\w*, summary, upcoming, message, automat\\w+, enjoy, wish\\w*, welcome, get ready,
    freuen, finden sie, nachricht, remercions, trouverez, di seguito, hieronder,
    anbei, wunsch\\w+, voici, voila, ci-\\w+, souhait\\w+, adjunt[oa], deseamos, ecco, auguriamo, hierbij, wensen, local\\w*, ortszeit\\w*, operated, durchgefue?hrt, opere, operad[oa], operato, uitgevoerd, sent from, verstuurd vanaf,
    please (?:carefully )?(?:verify|check|review|read|bring|keep), add (?:it|this|these), plann?(?:ing)?, browser, manage, app(?:lication)?, in allegato, a disposizione, aqui tienes?, bijlage, \\w*welkom\\w*, abaixo`,
  ].join(', '),
  'i',
);
export const GOOD_STATUS =
  /^(?:conf[ie]rm|bestae?tig|bevestig|(?:re)?booked|gebucht|ticketed|issued|ausgestellt|emi[st]|emess|paid|paye|paga[dt]|bezahlt|purchased|check|boarding|schedul|activ|open|complet|approved|accepted|valid|okay)/i;
export const OWN_BOOKING = anyOf(
  `(?:your|this|his|her|the above|ihre?[nrs]?|diese[rs]?|votre|ce|cette|[st]u[oa]?|est[ae]|quest[oa]|uw|je|deze|seu) (?:\\w+ )?(?:booking|reserv|flight|ticket|trip|order|payment|card|buchung|flug|zahlung|vol|billet|paiement|vuelo|pago|prenotazione|biglietto|pagamento|boeking|vlucht|betaling|voo)\\w*,
  the (?:return|(?:out|in)bound|(?:out|home|on)ward)`,
  'i',
);
/** What people write above a booking that they pass on. */
export const HANDING_OVER = anyOf(
  `booked, (?:for|in|into|to|on) (?:the|your|our|my) (?:\\w+ )?(?:plan|records?|files?|\\w*sheet|list|app|schedule|system), here(?: is| are|'s| you), see below, forwarding, mijn vlucht\\w*, meine? (?:flug\\w*|buchung), m(?:es|on) vols?, mis? vuelos?, comme (?:demande|convenu), miei voli, (?:flights?|details|confirmation|tickets?) (?:is |are )?(?:below|attached),
  (?:meant|one|intended) for you, (?:one more|another one) for, works for me, looks? (?:good|fine|right), perfect[oa]?, parfait, passt, erledigt, hier \\w+ flug\\w*, c'est (?:bon|fait), hecho, fatto, geregeld,
  all (?:done|good), sorted, fyi, (?:for|zur|pour|per|ter) info\\w*, as (?:agreed|requested|promised|discussed), (?:please|pls|you) (?:add|file|log), myself, my (?:own|flights?), expense\\w*, I (?:leave|fly|land|arrive|get in), wie besprochen, eintragen, gebucht, anbei, hier (?:ist|sind|mein\\w*|die), fur d\\w+ (?:\\w*plan\\w*|unterlagen|liste), voici, ci-(?:joint|dessous), pour (?:le|ton) planning, j'ai reserve, aqui (?:tienes|van?|estan?), te (?:reenvio|paso), ecco, ti (?:giro|inoltro), hierbij, voor de planning, seguem?`,
  'i',
);
export const THESE = anyOf(`(?:this|that|the) one, these, those, them`, 'i');
/** In a note, these may tell of other plans. */
export const GOING = anyOf(
  `go(?:es|ing)? (?:by|in|with|on|a day|later|earlier), driv(?:es?|ing), stay(?:s|ing)? (?:at|home|behind), tak(?:e|es|ing)(?! a look), (?<!were |day |drop.)off, (?:is|pull\\w+|it|him|her|me|them|this) out, missed, ill, sick, remove, delete, redo\\w*, should (?:be|have), (?:other|another|different|later|earlier) (?:one|flight|day), old(?:er)?, wrong, mistake, supersed\\w+, chang\\w+, swap\\w*, scrap\\w*, drop\\w*, cancel\\w*, f[a]hr(?:t|e|en), doch, alte[nr]?, falsch\\w*, finalement, ancien\\w*, al final, invece, vecchi[oa], toch, oude`,
  'i',
);
/** "Your flight", other than in "added to your flight". */
export const OWN_BOOKING_ITSELF = new RegExp(
  `(?<!\\b(?:to|with|in|during|after|before|zu|mit|vor|nach|avant|avec|con|met) )${OWN_BOOKING.source}`,
  'i',
);
