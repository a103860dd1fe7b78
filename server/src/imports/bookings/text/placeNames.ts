// The airport table has one name for each airport. These lists add what else people call them.

/** Second airports, which a booking always names: "Brussels" alone is never Charleroi. */
export const SECOND_AIRPORTS =
  'CRL HHN NRN BVA TXL SXF NYO BMA TRF WMI TSF SEN PIK DWC AVV VCP YTZ TSA NLU BUR LGB SNA'.split(' ');

/** Other names of cities, by the airports that they can mean. */
export const CITY_NAMES = `
  LHR LGW STN LTN LCY: london, londres, londra, londen; CDG ORY: paris, parigi, parijs; MXP LIN BGY: milan, milano, mailand, milaan, milao;
  FCO CIA: rome, roma, rom; JFK EWR LGA: new york, nueva york, nova iorque; IST SAW: estambul, istamboul; HND NRT: tokio; PEK PKX: peking, pekin, pechino;
  SVO DME VKO: moskau, moscou, moscu, mosca; TFS TFN: tenerife, teneriffa; ICN GMP: seul; GRU CGH: san paolo;
  MUC: munchen, muenchen, monaco di baviera, munique; FRA: frankfurt, francfort, francoforte; CGN: cologne, koeln, colonia, keulen; NUE: nuremberg, nurnberg, nuernberg, norimberga;
  DUS: duesseldorf; HAM: hambourg, hamburgo, amburgo; BER: berlino, berlijn, berlim; STR: stoccarda; HAJ: hanover, hannover, hanovre; LEJ: leipzig;
  VIE: wien, vienne, viena, wenen; ZRH: zuerich, zurigo, zurique; GVA: geneve, genf, ginebra, ginevra, genebra; BSL: basel, bale, basilea, mulhouse;
  BRU: bruxelles, brussel, bruessel, bruselas, bruxelas; LUX: luxemburg, luxemburgo, lussemburgo; NCE: nizza, niza; MRS: marsella, marsiglia; LYS: lione;
  BCN: barcelone, barcellona; SVQ: seville, sevilla, siviglia; VLC: valence; PMI: palma de mallorca, mallorca, majorca, majorque, maiorca; XRY: jerez; LPA: gran canaria;
  LIS: lisboa, lissabon, lisbonne, lisbona; OPO: oporto; VCE: venezia, venedig, venise, venecia; NAP: naples, napoli, neapel, napoles; FLR: florence, firenze, florenz, florencia;
  TRN: turin, torino; BLQ: bologne, bolonia; GOA: genoa, genova, genua; CPH: kopenhagen, copenhague, copenaghen, kobenhavn; ARN: estocolmo, stoccolma; GOT: gothenburg, goteborg;
  WAW: warsaw, warszawa, warschau, varsovie, varsovia, varsavia; KRK: krakau, cracovie, cracovia; PRG: prague, praha, prag, praga, praag; ATH: athen, athenes, atenas, atene;
  BUD: boedapest, budapeste; OTP: bukarest, bucarest, boekarest, bucareste; BEG: belgrad, belgrado; EDI: edimbourg, edimburgo; DUB: dublino; KEF: reykjavik; MLA: malta; BAH: bahrain, bahrein, manama; JED: jeddah, djeddah, dschidda, yeda, gedda;
  RUH: riad, riyad; GYD: bakou; AUH: abou dabi, abu dabi; CAI: kairo, le caire; CPT: kapstadt, le cap; SIN: singapur, singapour; HKG: hongkong; MFM: macau, macao; DPS: bali; DEL: delhi;
  MEX: ciudad de mexico, mexiko stadt, citta del messico`;

/** Names of single airports that the table lacks, or has only within a longer one. */
export const AIRPORT_NAMES = `
  CDG: roissy, charles de, paris de gaulle; BVA: beauvais; BRU: zaventem; CRL: charleroi, brussels south; BGY: bergamo, orio al serio; FCO: fiumicino; CIA: ciampino; MXP: malpensa; LIN: linate;
  TSF: treviso; MAD: barajas; BCN: el prat; GRO: barcelona girona; REU: barcelona reus; FMM: munich memmingen, munich west; NRN: weeze; VIE: schwechat; ZRH: kloten; CPH: kastrup;
  NYO: skavsta; TRF: torp, oslo torp; WMI: modlin; WAW: chopin; OTP: otopeni; KEF: keflavik; SEN: southend; PIK: prestwick; BHD: belfast city; TFS: tenerife south, tenerife sur;
  TFN: tenerife north, tenerife norte; HND: haneda; NGO: centrair, chubu; ITM: itami; EWR: newark; JFK: kennedy; ORD: ohare; LGA: la guardia, laguardia; DCA: reagan; YUL: trudeau; YYZ: pearson;
  MEL: tullamarine; EZE: ezeiza; GIG: galeao; DWC: world central; AUH: zayed; LAS: harry reid; DOH: hamad`;
