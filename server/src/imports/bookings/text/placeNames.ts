// The airport table has every airstrip, with towns called Hope and Price, and one name for each. These lists add
// which airports have regular flights, and what else people call them.

/** Their cities share a name with a better known one, and their flights stay within the country. */
export const DOMESTIC_NAMESAKES = ['BHM', 'CRW', 'CSG', 'MHT', 'MLB', 'OAJ', 'PWM'];

/** A city's name alone can mean any of these. */
export const BUSY_AIRPORTS = `
  LHR LGW STN LTN LCY MAN BHX EDI GLA BRS NCL LPL LBA EMA ABZ BFS BHD SOU CWL EXT INV JER GCI IOM NWI BOH DUB ORK SNN
  CDG ORY NCE LYS MRS TLS BOD NTE LIL SXB MPL BIQ BES RNS AJA BIA TLN CFE BSL BRU ANR LGG AMS EIN RTM MST LUX
  FRA MUC BER DUS HAM CGN STR HAJ NUE LEJ DRS BRE DTM FMO FKB FDH PAD SCN FMM ZRH GVA BRN VIE SZG INN GRZ LNZ KLU
  MAD BCN PMI AGP ALC VLC SVQ BIO IBZ MAH SCQ OVD VGO XRY GRX ZAZ GRO REU SDR LPA TFS TFN ACE FUE LIS OPO FAO FNC PDL GIB
  FCO CIA MXP LIN BGY VCE BLQ NAP CTA PMO BRI BDS PSA FLR TRN VRN GOA CAG OLB AHO TRS RMI AOI SUF PSR MLA
  CPH BLL AAL ARN GOT MMX OSL BGO SVG TRD TOS HEL OUL RVN KEF TLL RIX VNO KUN WAW KRK GDN KTW WRO POZ PRG BRQ BTS BUD
  LJU ZAG SPU DBV ZAD BEG SJJ TGD TIV TIA SKP PRN SOF VAR OTP CLJ TSR ATH SKG HER RHO CFU CHQ JTR JMK LCA PFO KBP
  IST SAW ESB ADB AYT DLM BJV SVO DME VKO LED AER GYD TBS EVN ALA NQZ TAS
  DXB AUH SHJ DOH BAH KWI MCT RUH JED DMM MED AMM BEY TLV CAI HRG SSH CMN RAK AGA TNG TUN ALG
  JNB CPT DUR NBO ADD DAR ZNZ KGL EBB LOS ABV ACC DSS ABJ MRU SEZ WDH LAD
  DEL BOM BLR MAA HYD CCU COK GOI AMD CMB MLE KTM DAC KHI LHE ISB SIN KUL PEN BKK DMK HKT CNX CGK DPS SUB LOP MNL CEB SGN HAN DAD
  HKG MFM TPE PEK PKX PVG SHA CAN SZX CTU TFU CKG XIY HGH KMG XMN SYX ICN GMP PUS CJU HND NRT KIX ITM NGO FUK CTS OKA
  SYD MEL BNE PER ADL CBR OOL CNS DRW HBA TSV AKL WLG CHC ZQN NAN PPT
  JFK EWR LGA BOS PHL IAD DCA BWI ATL CLT RDU MIA FLL MCO TPA PBI RSW JAX DAB ORD MDW DTW MSP MKE IND CLE CMH CVG PIT STL MCI
  BNA MEM MSY DFW DAL IAH HOU AUS SAT DEN SLC PHX LAS ABQ LAX SAN SFO SJC OAK SMF MRY PDX SEA ANC HNL BUF BDL SAV CHS
  ${DOMESTIC_NAMESAKES.join(' ')} STI
  YYZ YUL YVR YYC YEG YOW YHZ YWG YQB MEX CUN GDL MTY SJD PVR PTY SJO GUA HAV SJU PUJ SDQ MBJ KIN NAS BGI
  GRU CGH GIG SDU BSB CNF POA CWB SSA REC FOR EZE AEP SCL LIM BOG MDE CTG UIO GYE MVD ASU CCS`
  .trim()
  .split(/\s+/);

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
  WAW: warsaw, warszawa, warschau, varsovie, varsovia, varsavia; KRK: krakau, cracovie, cracovia; PRG: prague, praha, prag, praga; ATH: athen, athenes, atenas, atene;
  OTP: bukarest, bucarest; BEG: belgrad, belgrado; EDI: edimbourg, edimburgo; DUB: dublino; KEF: reykjavik; MLA: malta; BAH: bahrain, bahrein, manama; JED: jeddah, djeddah, dschidda, yeda, gedda;
  RUH: riad, riyad; GYD: bakou; AUH: abou dabi, abu dabi; CAI: kairo, le caire; CPT: kapstadt, le cap; SIN: singapur, singapour; HKG: hongkong; MFM: macau, macao; DPS: bali; DEL: delhi;
  MEX: ciudad de mexico, mexiko stadt, citta del messico`;

/** Names of single airports that the table lacks, or has only within a longer one. */
export const AIRPORT_NAMES = `
  CDG: roissy; BVA: beauvais; BRU: zaventem; CRL: charleroi, brussels south; BGY: bergamo, orio al serio; FCO: fiumicino; CIA: ciampino; MXP: malpensa; LIN: linate;
  TSF: treviso; MAD: barajas; BCN: el prat; GRO: barcelona girona; REU: barcelona reus; FMM: munich memmingen, munich west; NRN: weeze; VIE: schwechat; ZRH: kloten; CPH: kastrup;
  NYO: skavsta; TRF: torp, oslo torp; WMI: modlin; WAW: chopin; OTP: otopeni; KEF: keflavik; SEN: southend; PIK: prestwick; BHD: belfast city; TFS: tenerife south, tenerife sur;
  TFN: tenerife north, tenerife norte; HND: haneda; NGO: centrair, chubu; ITM: itami; EWR: newark; JFK: kennedy; LGA: la guardia, laguardia; DCA: reagan; YUL: trudeau; YYZ: pearson;
  MEL: tullamarine; EZE: ezeiza; GIG: galeao; DWC: world central`;
