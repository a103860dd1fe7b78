import { normaliseFlightNumber } from '@crew-travel/contract/plan/flightNumber';

/** A code that is not here needs a word such as "flight" before it, or "PO 123" would be a flight. */
const COMMON_AIRLINES = new Set(
  `2L 3K 3O 3U 4U 4Y 4Z 5F 5J 6E 7C 9C 9W A3 A5 A9 AA AC AD AF AH AI AK AM AR AS AT AV AY AZ B6 BA BF BG BI BJ BR BT BW
  BY CA CI CM CX CY CZ D7 D8 DE DL DS DY E4 EC EI EK EN ET EW EY F3 F9 FA FB FD FI FJ FM FR FZ G3 G4 G9 GA GF GK GQ GR H2
  HA HM HO HU HV HX HY I2 IB IX IZ J2 J9 JA JJ JL JQ JT JU JX KC KE KL KM KQ KU LA LG LH LJ LM LO LS LX LY ME MF MH MK MM
  MS MU N0 NH NK NO NT NZ OA OD OK OR OS OU OZ PC PD PG PK PR PS QF QP QR QS QZ RJ RK RO RX S4 S7 SA SG SK SM SN SQ SS SU
  SV SY T3 TB TG TK TO TP TR TS TU TX U2 UA UK UL UO UX V7 VA VB VF VJ VL VN VS VY W4 W6 W9 WB WF WK WN WS WY X3 XC XK XQ
  XY XZ Y4 YW Z0 ZB ZG ZH ZL`.split(/\s+/),
);

/** Airlines that print their three-letter code, on passes too. */
const TWO_LETTER_CODES = new Map(
  `EZY:U2 EJU:U2 EZS:U2 RYR:FR RUK:RK WZZ:W6 WUK:W9 WMT:W4 TOM:BY EXS:LS BAW:BA DLH:LH AFR:AF KLM:KL SAS:SK VLG:VY EWG:EW
  TRA:HV TVF:TO VOE:V7 CFG:DE SWR:LX THY:TK UAE:EK QTR:QR JAL:JL`
    .split(/\s+/)
    .map((pair) => [pair.slice(0, 3), pair.slice(4)]),
);

/** For "Delta flight 2914". */
export const CODES_BY_NAME = new Map(
  `AA american, UA united, DL delta, WN southwest, AS alaska, B6 jetblue, NK spirit, F9 frontier, HA hawaiian, AC air canada,
  WS westjet, AM aeromexico, LA latam, BA british airways, VS virgin atlantic, EI aer lingus, AF air france, KL klm,
  LH lufthansa, LX swiss, OS austrian, SN brussels airlines, IB iberia, VY vueling, AZ ita airways, TP tap air portugal, AY finnair,
  EW eurowings, U2 easyjet, FR ryanair, TK turkish airlines, EK emirates, EY etihad, QR qatar airways, GF gulf air,
  SQ singapore airlines, CX cathay pacific, JL japan airlines, NH all nippon airways, QF qantas, NZ air new zealand,
  A3 aegean, DE condor, FI icelandair, ET ethiopian, KE korean air, SK sas, SK scandinavian, LO lot, TP tap portugal, UX air europa, W6 wizz air,
  DY norwegian air shuttle, BT air baltic, BT airbaltic, LG luxair, PC pegasus, SV saudia, AI air india, CA air china, MU china eastern,
  CZ china southern, TG thai airways, MH malaysia airlines, VA virgin australia, AV avianca, FZ flydubai, WY oman air, OU croatia airlines,
  JU air serbia, EN air dolomiti, LS jet2, V7 volotea, J2 azerbaijan airlines, SA south african airways, MS egyptair, AT royal air maroc,
  AD azul linhas aereas, G3 gol linhas aereas`
    .split(/,\s+/)
    .map((pair) => [pair.slice(3), pair.slice(0, 2)]),
);

export function airlineCalled(name: string): string | undefined {
  const words = name.toLowerCase();
  return CODES_BY_NAME.get(words) ?? CODES_BY_NAME.get(words.replace(/ air ?(?:lines|ways)$/, ''));
}

export function isCommonAirline(code: string): boolean {
  return COMMON_AIRLINES.has(code) || TWO_LETTER_CODES.has(code);
}

export function flightNumberOf(airline: string, number: string): string | null {
  const code = TWO_LETTER_CODES.get(airline) ?? airline;
  return code.length === 2 ? normaliseFlightNumber(code + number) : null;
}
