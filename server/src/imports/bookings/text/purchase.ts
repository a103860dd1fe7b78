import { anyOf } from './scanner';
import { CONFIRMED } from './vocabulary';

// How a text speaks of buying its flights.

const BOOKING = `(?:bookings?|reserva\\w*|flights?|trip|travel|ticket\\w*|purchase|itinerary|\\w*buchung|reservierung|fluge?|reise?|vols?|bil[lh]ete?s?|achat|voyage|vuelos?|compra|via[jg]\\w+|prenotazione|vol[oi]|bigliett[oi]|acquisto|boeking|vlucht\\w*|voos?)`;
const WHICH_ONE = `(?: (?:(?:to|for|on|with|from|you|below|nach|fur|mit|bei|pour|vers|avec|a|con|per|naar|met|voor|para) |#?[a-z]{0,6}\\d).{0,50}?)?`;
const IS = `(?:(?:and payment|(?:approved|paid|received) and|successfully|fully|hereby|hiermit|jetzt|nun|desormais|maintenant|quedado|ora|nu|is|are|was|were|has|have|been|now|all|bleibt|ist|sind|wurden?|est|sont|a|ete|bien|estan?|ha|sido|se|fue|e|stat[oa]|zijn|foi|ya|ja) ){0,4}`;
const DONE = `(?:${CONFIRMED.source}|complet[aeo]\\w*|successful\\w*|created|made|processed successfully|issued|(?<=tickets? \\w{2,3} )attached|erfolgreich|emis|list[oa]|pront[oa]|exitosa|ap+ro[vb]a[dt][oa]|realizad[oa]|andato a buon fine|concluid[oa]|enregistree|rond|gelukt|uitgeschreven)`;

/** The booking itself has to be the subject, since a hold, a request or a refund is "confirmed" too. */
export const BOUGHT = anyOf(
  `(?<!(?<!sta\\w{2,3} )\\b(?:(?:of|for) |(?:of|for|de|della|van) \\w{2,5} ))${BOOKING}${WHICH_ONE}\\W{1,3}${IS}${DONE}, your order (?:\\w+ )?is complete, purchase of (?:your|the) tickets? ${IS}completed?, (?:you're|you are|your seats are|all|everything(?: is|'s)) (?:confirmed|set|sorted|in place|good to go|checked in),
  (?:^|(?:is|are|ha[sd]|have|been|all|both|now|and|flights?|trip|\\w+'(?:[rv]e|s)|subject:) )(?:(?:re)?booked|(?:re)?issued(?=.))(?! by| on|: *(?:\\d|$)), booked a flight, ticketed(?!:), (?:time to|you can now) check[- ]in, check-in is (?:now )?open,
  (?:has|have|we've) confirmed your ${BOOKING}, (?:ai|avons) emis, provveduto all'emissione, hemos confirmado [st]u ${BOOKING}, bestae?tigen (?:(?:wir|ihnen|hiermit|ihre|die|folgende) ){1,4}${BOOKING}, wurde gebucht, finished booking, for booking with,
  (?:thanks?|danke?|merci|gracias|grazie|ringraziamo|bedankt|obrigad[oa]|ta[ck]?k)(?:\\W{1,2}\\w{1,6}){1,4}? ?\\W(?:booking(?! request)|purchas\\w+|reserv\\w+|buchung|achat|compra\\w*|prenota\\w+|acquist\\w+|boek\\w+|bestilling|bokning),
  (?:pleased|happy|delighted) to confirm, plaisir de vous confirmer, vi confermiamo, todo listo, et emis, (?:we confirm|confirms|confirm(?:on|amo)s|confermiamo) \\w{2,5} ${BOOKING}, gebucht(?! von| am), ausgestellt(?! von| am), emitid[oa]s?, emess[oi], geboekt(?! door), vastgelegd, comprou`,
  'i',
);
/** The last step of a sale, which ends any hold, wait or doubt that is told of before it. */
export const SETTLED = anyOf(
  `(?:tickets?|bil[lh]ete?s?|bigliett[oi])\\W{1,3}${IS}(?:issued|ausgestellt|emis|emitid[oa]s?|emess[oi]|uitgeschreven), (?:now|and|all|both|is|are) (?:ticketed|issued), now confirmed,
  (?:have issued (?:the|your)|avons emis (?:les|vos)) (?:tickets|billets)`,
  'i',
);
/** What becomes of a booking that stands. */
export const WENT_WELL = anyOf(
  `${DONE}, booked, purchased, approved, accepted, authori[sz]ed, processed(?<=(?:payment|order|booking) [a-z ]{1,30}), received, gone through, (?:e?mailed|sent)(?! to \\w+ for| for| back), added, awarded, stored, imported, updated, passed to,
  gebucht, ausgestellt, genehmigt, erhalten, eingegangen, gespeichert, vorgenommen, (?:ge|ver|zuge)(?:sendet|sandt|schickt), accepte, validee?, recue?, effectuee?, envoyee?s?,
  aceptad[oa], rec[ie]bid[oa], enviad[oa]s?, ricevut[oa], inviat[oai], effettuat[oa], goedgekeurd, verwerkt, ontvangen, verstuurd`,
  'i',
);
/** What a confirmation calls itself. */
export const TICKET_TITLE = anyOf(
  `${BOOKING} confirmation(?! ?(?:#|n[ou]|code)), (?:confirma(?:tion|cion|cao)|conferma|bevestiging)(?! for)(?: \\w{2,5}){0,2} ${BOOKING}, (?:buchungs|reise|flug|boekings)be(?:stae?tigung|vestiging),
  (?:e-?|electronic |this is (?:your|the) )tickets?(?! ?[#:\\d]| (?!receipt|itin|confirm|passenger|and|for|is|are)[a-z]), (?:itinerary|passenger|flight|travel|ticket)(?: and|\\W{1,2})? ?(?:receipt|invoice),
  (?:bil[lh]ete?|biglietto) ele\\w+, elektronisches ticket, ^\\w{5,9} ?: \\W{0,4}(?:confirmed|bestae?tig(?:ung|t))(?=:), travel document$, tickets? for your trip$, get ready to fly, \\w*bekr(?:a|ae|e)ft\\w+, \\w*vahvist\\w+, potwierdz\\w+, potvrz\\w+, visszaigazol\\w+, onay\\w*`,
  'i',
);
export const TICKET_NUMBER =
  /(?<!(?:booking|order|itinerary) n\w{1,5}\W{1,3})\b\d{3}(?:[- ]?\d{10}| \d{4} \d{3} \d{3}| \d{3} \d{3} \d{3} ?\d)\b/i;
export const PAID = anyOf(
  `(?:paid|charged|billed|debited)(?!\\W{1,4}(?:[a-z]{3} )?0[.,]00), (?:payment|paiement) (?:(?:of|de) \\S{1,12} (?:€ )?)?${IS}(?:received|taken|gone through|par carte|successful|accept\\w+), received your payment, betaling ontvangen, zahlung erhalten, recu votre paiement, recibido [st]u pago, ricevuto il (?:tuo )?pagamento,
  bezahlt, paye, regle, pagad[oa], abonado, total pago, pagato, addebitat[oa], belastet, cargado, debitee?, betaald, voldaan, betalt, maksettu, zaplac[eo]no, fizetve`,
  'i',
);
/** A hold can have these too. */
export const PAPERWORK = anyOf(
  `receipt, invoice, payment (?:of|method|details|summary|information), (?:form|method) of payment, forma de pago, (?:visa|mastercard|amex|card) (?:ending(?: in)?:? |[*x•]{2,16} ?)\\d{4}, rechnung, zahlungs(?:art|mittel), fac?t+ur[ae], recibo, ricevuta, kvitt(?:o|ering), kuitti`,
  'i',
);

/** Nobody says these of an offer, so a price beside them is what was paid. */
export const SEND_OFF = anyOf(
  `for (?:choosing|flying), you(?:'re| are) (?:going|off|flying) to, (?:enjoy your|(?:good|great|pleasant|nice|safe) )\\s?(?:flight|trip|journey), you on board, gute[n]? (?:reise|flug), angenehmen? (?:reise|flug), bon (?:voyage|vol), d'avoir choisi,
  buen (?:viaje|vuelo), por (?:elegir\\w*|volar), buon (?:viaggio|volo), aver(?:ci)? scelto, (?:goede|fijne) (?:reis|vlucht), boa viagem, trevlig resa, god (?:rejse|tur)`,
  'i',
);

const CURRENCY = '(?:[£€$¥]|EUR|GBP|USD|CHF|AUD|CAD|NZD|SGD|SEK|DKK|NOK|CZK|PLN|HUF|JPY|AED|BRL|MXN|INR)';
export const PRICE = new RegExp(`${CURRENCY} {0,2}-?[1-9]|[1-9][\\d.,]{0,9} ?${CURRENCY}`);
export const AMOUNT = new RegExp(`${PRICE.source}|[1-9]\\d{0,6}[.,]\\d\\d\\b(?![./]\\d)`);
export const SUM_BELOW_ZERO =
  /[a-z)€£$]:? {1,2}-(?:[£€$]|[A-Z]{3} )?[1-9][\d., ]{0,8}[.,]\d\d\b|\d[.,]\d\d(?:-| CR)$/i;
export const REDUCTION = anyOf(
  `discount\\w*, promo\\w*, voucher, saving\\w*, miles, points, less, gift, rebate, applied, redeemed, ${PAID.source}, payment, rabatt, gutschein, remise, reduction, desc(?:ue|o)nto, sconto, korting`,
  'i',
);
/** A hold is paid for too. */
export const PART_PAYMENT = anyOf(
  `deposit, anzahlung, acompte, acconto, aanbetaling, (?:fare|price) ?(?:lock|freeze|hold)`,
  'i',
);
export const OWED = anyOf(
  `due, (?<!nothing \\w{0,4} ?)to pay, to be paid, payable, outstanding, remaining, balance, deposit, zu zahlen\\w*, offener, a payer, a regler, a pagar, da pagare, te betalen`,
  'i',
);
/** The purchase is undone, or money goes to the buyer. */
export const UNDOING = anyOf(
  `refund(?:ed)?, e?credit(?:ed)?(?! ?card| or debit|/| approval), reimburse\\w*, (?:back|returned|repaid) (?:on|in)?to (?:\\w+ ){0,3}(?:card|account|visa|mastercard|amex|wallet|payment|form),
  (?:ruck)?erstatt(?:ung|et|en|ungsbe\\w+), gutschrift, gutgeschrieben, rembourse(?:ment)?, re+mbols(?:o|ad[oa]), rimbors(?:o|at[oa]), terugbeta\\w+, teruggestort, estorno,
  void(?:ed)?, cancell?ation, storn(?:o|ierung), annulation, (?:cancel|anul)a(?:cion|mento), annullamento, cancellazione, annulering`,
  'i',
);
/** What it would cost. */
export const FEE = anyOf(
  `free, fees?, charges?, penal\\w+, policy, cover, protection, on request, limit, credit applied, \\w*gebuhr, kosten\\w+, frais, gratuit\\w*`,
  'i',
);
export const PAYING = anyOf(
  `pay(?:ments?)?, \\w*zahl(?:ung|en)\\w*, pai?[ey](?:ment|er|ez), pag(?:o|a|ue|ar|are|amento), beta+l(?:ing|en)?`,
  'i',
);
export const THE_DEAL = anyOf(
  `${PAYING.source}, purchase, buy, ticket\\w*, issued?, confirm(?:ed|s)?, prices?, fares?, balance, amount, funds, \\w*preis, \\w*ausge?stell\\w+, billets?, prix, tarifa?, emettre, emiss?ione?, emissao,
  precio, bil[lh]etes?, emitir, prezzo, tariffa, bigliett[oi], prijs, preco`,
  'i',
);
export const KEEPING = anyOf(
  `(?:we|I)(?:'ll| will| can)? (?:keep|hold), kept, (?:nous|vous|je) gard\\w+, wir halten, halten wir, mantenemos, teniamo, houden`,
  'i',
);
export const THE_FLIGHTS = anyOf(`${BOOKING}, fly\\w*`, 'i');
export const THE_TRIP = anyOf(
  `${BOOKING}, ${THE_DEAL.source}, order, request, seats, card, bank, airline, fly\\w*, plazas?, return, legs?, sectors?, segments?`,
  'i',
);
/** A text that says it is booked has no cause to promise any of this. */
export const OUTCOME = anyOf(
  `issued?, ticketed, confirm(?:ed)?, cancell?ed, released?, lapse, ausge?stell\\w+, bestae?tigt, storniert, emis, emitid[oa]s?, emess[oi], after (?:payment|receipt)`,
  'i',
);
/** What the buyer is free to do later. */
export const AFTER_SALE = anyOf(
  `changes?(?! often| at| until), cancel(?! the), you (?:can|may) (?:void|withdraw), antreten, cancell?ations?, \\w*refund\\w*, fees?, not valid, tickets? (?:is|are) valid, transferable, and save, umbuch\\w+, stornier(?:en|ung), modifi\\w+, annul(?:er|ation|eren), cambi\\w+, cancelar, desistir, wijzig\\w+`,
  'i',
);
/** The words after "Payment:", which have to say how it was paid, or that it was. */
export const PAYMENT_STATE =
  /(?<=(?:^| {2})(?:sta\w{2,4} d\w{1,2} |estado d\w{1,2} )?(?:payment|(?:be)?zahlungs?|paiement|reglement|pago|pagamento|beta+l(?:ing)?s?)(?: ?status)? ?: {1,2})[a-z][a-z ]{1,24}$/gim;
export const MEANS_OF_PAYING = anyOf(
  `${PAID.source}, ${DONE}, ok, received, approved, accept\\w+, authori[sz]ed, settled, erhalten, erfolgt, recu, effectue, recibido, ricevuto, ontvangen, \\w*[ck]aa?r[dt]\\w{0,2}, tarjeta, visa, amex, american, diners, airplus,
  \\w*pay, paypal, ideal, bancontact, klarna, twint, swish, pix, cash, debit, account, invoiced?, lastschrift, rechnung, fac?t+u+r[ae]?, voucher, miles, points`,
  'i',
);
/** The ticket comes in a mail of its own. */
export const SENDING = anyOf(
  `sent (?:to you|within|shortly), separate(?:ly| e-?mail), separat\\w*, separe(?:ment)?, (?:otro|altra|aparte) (?:correo|e?-?mail)`,
  'i',
);
