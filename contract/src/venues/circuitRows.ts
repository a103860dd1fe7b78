// name|other names, its town first|zone|country|latitude|longitude. Positions are good to a few kilometres.
// The best known come first, and win a tie in a search.
export const CIRCUIT_ROWS = `
Silverstone|Towcester|Europe/London|GB|52.07|-1.02
Spa-Francorchamps|Stavelot,Spa,Francorchamps|Europe/Brussels|BE|50.44|5.97
Monza|Milan|Europe/Rome|IT|45.62|9.28
Suzuka|Mie|Asia/Tokyo|JP|34.84|136.54
Circuit of the Americas|Austin,COTA|America/Chicago|US|30.13|-97.64
Monaco|Monte Carlo|Europe/Monaco|MC|43.73|7.42
Le Mans|Sarthe,Bugatti|Europe/Paris|FR|47.95|0.21
Nürburgring|Nürburg,Nordschleife,Nuerburgring|Europe/Berlin|DE|50.34|6.95
Barcelona-Catalunya|Montmeló,Barcelona,Catalunya|Europe/Madrid|ES|41.57|2.26
Red Bull Ring|Spielberg|Europe/Vienna|AT|47.22|14.76
Hungaroring|Budapest,Mogyoród|Europe/Budapest|HU|47.58|19.25
Zandvoort||Europe/Amsterdam|NL|52.39|4.54
Imola|Bologna,Enzo e Dino Ferrari|Europe/Rome|IT|44.34|11.72
Interlagos|São Paulo,José Carlos Pace|America/Sao_Paulo|BR|-23.70|-46.70
Albert Park|Melbourne|Australia/Melbourne|AU|-37.85|144.97
Bahrain International Circuit|Sakhir|Asia/Bahrain|BH|26.03|50.51
Yas Marina|Abu Dhabi,Yas Island|Asia/Dubai|AE|24.47|54.60
Lusail|Doha,Losail|Asia/Qatar|QA|25.49|51.45
Jeddah Corniche|Jeddah|Asia/Riyadh|SA|21.63|39.10
Marina Bay|Singapore|Asia/Singapore|SG|1.29|103.86
Shanghai International Circuit|Jiading|Asia/Shanghai|CN|31.34|121.22
Baku City Circuit|Baku|Asia/Baku|AZ|40.37|49.85
Circuit Gilles Villeneuve|Montréal|America/Toronto|CA|45.50|-73.52
Autódromo Hermanos Rodríguez|Mexico City|America/Mexico_City|MX|19.40|-99.09
Miami International Autodrome|Miami Gardens|America/New_York|US|25.96|-80.24
Las Vegas Strip Circuit|Las Vegas|America/Los_Angeles|US|36.11|-115.16
Madring|Madrid|Europe/Madrid|ES|40.47|-3.62
Indianapolis Motor Speedway|Indianapolis,Indy|America/Indiana/Indianapolis|US|39.79|-86.23
Daytona|Daytona Beach|America/New_York|US|29.19|-81.07
Sebring||America/New_York|US|27.45|-81.35
Mugello|Scarperia|Europe/Rome|IT|44.00|11.37
Misano|Misano Adriatico,Marco Simoncelli|Europe/Rome|IT|43.96|12.68
Assen|Drenthe,TT Assen|Europe/Amsterdam|NL|52.96|6.52
Jerez|Jerez de la Frontera,Ángel Nieto|Europe/Madrid|ES|36.71|-6.03
Circuit Ricardo Tormo|Valencia,Cheste|Europe/Madrid|ES|39.49|-0.63
MotorLand Aragón|Alcañiz,Aragón|Europe/Madrid|ES|41.08|-0.21
Portimão|Algarve|Europe/Lisbon|PT|37.23|-8.63
Estoril|Lisbon|Europe/Lisbon|PT|38.75|-9.39
Paul Ricard|Le Castellet|Europe/Paris|FR|43.25|5.79
Magny-Cours|Nevers|Europe/Paris|FR|46.86|3.16
Hockenheimring|Hockenheim|Europe/Berlin|DE|49.33|8.57
Sachsenring|Hohenstein-Ernstthal|Europe/Berlin|DE|50.79|12.69
Brno|Moravia,Masaryk|Europe/Prague|CZ|49.20|16.45
Sepang|Kuala Lumpur|Asia/Kuala_Lumpur|MY|2.76|101.74
Fuji Speedway|Oyama|Asia/Tokyo|JP|35.37|138.93
Motegi|Tochigi,Twin Ring|Asia/Tokyo|JP|36.53|140.23
Phillip Island|Ventnor|Australia/Melbourne|AU|-38.50|145.23
Mount Panorama|Bathurst|Australia/Sydney|AU|-33.45|149.56
Chang International Circuit|Buriram|Asia/Bangkok|TH|14.96|103.08
Mandalika|Lombok|Asia/Makassar|ID|-8.90|116.31
Termas de Río Hondo|Termas|America/Argentina/Cordoba|AR|-27.51|-64.91
Laguna Seca|Monterey|America/Los_Angeles|US|36.58|-121.75
Road America|Elkhart Lake|America/Chicago|US|43.80|-87.99
Road Atlanta|Braselton,Petit Le Mans|America/New_York|US|34.15|-83.82
Watkins Glen||America/New_York|US|42.34|-76.93
Long Beach||America/Los_Angeles|US|33.76|-118.19
Guia Circuit|Macau,Macao|Asia/Macau|MO|22.20|113.55
Kyalami|Johannesburg|Africa/Johannesburg|ZA|-26.00|28.07
Brands Hatch|West Kingsdown|Europe/London|GB|51.36|0.26
Donington Park|Castle Donington,Donington|Europe/London|GB|52.83|-1.38
Oulton Park|Little Budworth|Europe/London|GB|53.18|-2.61
Snetterton||Europe/London|GB|52.46|0.95
Thruxton||Europe/London|GB|51.21|-1.61
Knockhill|Dunfermline|Europe/London|GB|56.13|-3.51
Croft|Dalton-on-Tees|Europe/London|GB|54.46|-1.56
Cadwell Park|Louth|Europe/London|GB|53.31|-0.06
Goodwood|Chichester|Europe/London|GB|50.86|-0.76
Snaefell Mountain Course|Isle of Man|Europe/Isle_of_Man|IM|54.17|-4.48
Mondello Park|Naas|Europe/Dublin|IE|53.26|-6.75
Zolder|Heusden-Zolder|Europe/Brussels|BE|50.99|5.26
Dijon-Prenois|Dijon|Europe/Paris|FR|47.36|4.90
Nogaro||Europe/Paris|FR|43.77|-0.04
Pau||Europe/Paris|FR|43.29|-0.37
Oschersleben||Europe/Berlin|DE|52.03|11.28
Lausitzring|Klettwitz|Europe/Berlin|DE|51.53|13.93
Norisring|Nuremberg|Europe/Berlin|DE|49.43|11.12
Tempelhof|Berlin|Europe/Berlin|DE|52.48|13.39
Salzburgring|Salzburg|Europe/Vienna|AT|47.82|13.17
Vallelunga|Campagnano|Europe/Rome|IT|42.16|12.37
Cremona Circuit|San Martino del Lago|Europe/Rome|IT|45.09|10.31
Jarama|Madrid|Europe/Madrid|ES|40.62|-3.59
Circuito de Navarra|Los Arcos|Europe/Madrid|ES|42.56|-2.17
Vila Real||Europe/Lisbon|PT|41.30|-7.73
Autodrom Most||Europe/Prague|CZ|50.52|13.60
Slovakia Ring|Orechová Potôň,Slovakiaring|Europe/Bratislava|SK|48.06|17.57
Balaton Park|Balatonfőkajár|Europe/Budapest|HU|47.01|18.20
Anderstorp||Europe/Stockholm|SE|57.26|13.60
Istanbul Park|Istanbul|Europe/Istanbul|TR|40.95|29.41
Dubai Autodrome|Dubai|Asia/Dubai|AE|25.05|55.24
Diriyah|Riyadh|Asia/Riyadh|SA|24.74|46.57
Circuit Moulay El Hassan|Marrakesh,Marrakech|Africa/Casablanca|MA|31.58|-7.99
Buddh International Circuit|Greater Noida|Asia/Kolkata|IN|28.35|77.54
Madras International Circuit|Chennai|Asia/Kolkata|IN|13.00|79.99
Zhuhai||Asia/Shanghai|CN|22.37|113.56
Korea International Circuit|Yeongam|Asia/Seoul|KR|34.73|126.42
Inje Speedium|Inje|Asia/Seoul|KR|38.00|128.29
Okayama|Mimasaka|Asia/Tokyo|JP|34.91|134.22
Sportsland Sugo|Murata,Sugo|Asia/Tokyo|JP|38.14|140.78
Autopolis|Hita|Asia/Tokyo|JP|33.04|130.97
Adelaide Street Circuit|Adelaide|Australia/Adelaide|AU|-34.93|138.62
The Bend|Tailem Bend|Australia/Adelaide|AU|-35.31|139.52
Sydney Motorsport Park|Eastern Creek|Australia/Sydney|AU|-33.80|150.87
Sandown|Melbourne|Australia/Melbourne|AU|-37.95|145.17
Surfers Paradise|Gold Coast|Australia/Brisbane|AU|-27.99|153.43
Hidden Valley|Darwin|Australia/Darwin|AU|-12.45|130.91
Wanneroo|Perth|Australia/Perth|AU|-31.66|115.79
Hampton Downs|Waikato|Pacific/Auckland|NZ|-37.36|175.08
Taupō||Pacific/Auckland|NZ|-38.67|176.14
Mid-Ohio||America/New_York|US|40.69|-82.64
Barber Motorsports Park|Alabama,Barber|America/Chicago|US|33.53|-86.62
Virginia International Raceway|Alton,VIR|America/New_York|US|36.57|-79.21
Lime Rock Park|Lakeville,Lime Rock|America/New_York|US|41.93|-73.38
Sonoma Raceway|Sears Point|America/Los_Angeles|US|38.16|-122.46
Portland International Raceway|Oregon|America/Los_Angeles|US|45.60|-122.69
Detroit Street Circuit|Detroit|America/Detroit|US|42.33|-83.04
Charlotte Motor Speedway|Concord|America/New_York|US|35.35|-80.68
Talladega||America/Chicago|US|33.57|-86.07
Texas Motor Speedway|Fort Worth|America/Chicago|US|33.04|-97.28
Phoenix Raceway|Avondale|America/Phoenix|US|33.37|-112.31
Homestead-Miami Speedway|Homestead|America/New_York|US|25.45|-80.41
Canadian Tire Motorsport Park|Bowmanville,Mosport|America/Toronto|CA|44.05|-78.68
Exhibition Place|Toronto|America/Toronto|CA|43.63|-79.42
Goiânia||America/Sao_Paulo|BR|-16.72|-49.19
Autódromo Gálvez|Buenos Aires|America/Argentina/Buenos_Aires|AR|-34.69|-58.46`;
