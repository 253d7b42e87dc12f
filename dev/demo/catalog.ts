// Every person and business here is invented.

export const COMPANY_PROFILE = {
  name: 'Elbe Kaffeeservice',
  address: 'Große Elbstraße 212, 22767 Hamburg',
  currency: 'EUR',
  hourlyRate: 58,
};

function splitList(text: string): string[] {
  return text.split(',').map(item => item.trim());
}

export const TECHNICIAN_NAMES = splitList(
  'Anna Weber, Ben Okafor, Clara Schulz, Deniz Yilmaz, Emil Hansen, Farah Nasser',
);

export const FIRST_NAMES = splitList(`Mia, Jonas, Lea, Henrik, Sofia, Malte, Aylin, Tobias, Greta,
  Lukas, Nele, Piotr, Hanna, Omar, Svenja, Karsten, Ines, Finn, Marta, Ole, Birte, Ravi, Wiebke`);

export const LAST_NAMES = splitList(`Petersen, Brandt, Jansen, Kaya, Lorenz, Nowak, Albers, Vogt,
  Behrens, Costa, Möller, Thiele, Harms, Rehder, Sommer, Winkler, Demir, Krause, Engel`);

export const CUSTOMER_NAMES = splitList(`Café Nord, Kanzlei Brandt & Partner, Reederei Tidewind,
  Autohaus Lorenz, Bäckerei Möller, Stadtteilbibliothek Ottensen, Hotel Alsterblick,
  Werft am Reiherstieg, Kontor 17 Coworking, Elbufer Klinik, Fleetwerk Software,
  Hansa Versicherungsdienst, Hafen Logistik, Kino am Kanal, Speicherhof Architekten,
  Seniorenhaus Lindenhof, Nordlicht Medien, Tanzschule Sommer, Praxis am Markt, Druckerei Albers,
  Kletterhalle Nordwand, Steuerbüro Thiele, Hotel Möwenkai, Möbelhaus Rehder, Bistro Ankerplatz,
  Spedition Harms & Söhne, Segelclub Außenalster, Labor Dr. Winkler, Buchhandlung Leselicht,
  Fahrradwerk Altona, Zahnzentrum Eppendorf, Theater im Kesselhaus, Gewürzkontor Costa,
  Sprachschule Babel, Windkraft Unterelbe, Fitnessloft Barmbek, Kantine Kranhaus,
  Immobilien Behrens, Pension Deichblick, Tonstudio Nebelhorn, Gartencenter Vogt,
  Akademie für Logistik, Café Kleine Freiheit, Elektro Jansen, Messebau Nowak, Tierklinik Alstertal,
  Hostel Landgang, Agentur Leuchtfeuer, Konditorei Engel, Schiffsausrüster Krause,
  Physio am Stadtpark, Waschsalon Schleuder, Kulturhaus Dock 4, Ingenieurbüro Demir,
  Feinkost Kaya, Tagungshaus Elbhang, Taxi-Zentrale Süd, Museum der Seefahrt,
  Ruderverein Isebek, Apotheke am Fleet`);

/** Each entry is "postcode street". */
export const STREETS = splitList(`22767 Fischmarkt, 20354 Neuer Wall, 20457 Am Sandtorkai,
  22525 Kieler Straße, 20259 Osterstraße, 22765 Bahrenfelder Straße, 20099 An der Alster,
  21107 Reiherstieg-Hauptdeich, 20095 Burchardstraße, 22605 Elbchaussee, 20459 Admiralitätstraße,
  22297 Überseering, 20539 Veddeler Damm, 22303 Mühlenkamp, 20457 Brooktorkai,
  22085 Hofweg, 20357 Schulterblatt, 22305 Fuhlsbüttler Straße, 20249 Eppendorfer Landstraße,
  20537 Süderstraße, 22041 Wandsbeker Marktstraße, 20146 Grindelallee, 20097 Heidenkampsweg`);

export const MACHINE_MODELS = splitList(`WMF 1500 S+, Franke A600, Jura Giga X8, Schaerer Soul 10,
  Melitta Cafina XT6, WMF 5000 S+, Necta Krea Touch`);

export const MACHINE_LOCATIONS = splitList(`Front counter, Staff kitchen, Reception, Lobby,
  Canteen, Meeting room, Second floor, Lounge`);

interface CatalogArticle {
  name: string;
  unit: string;
  price: number | null;
  /** A delivery is a small multiple of this quantity. */
  packQuantity: number;
  /** The share of refills that deliver the article. */
  refillShare: number;
}

export const ARTICLES: CatalogArticle[] = [
  { name: 'Espresso beans', unit: 'kg', price: 18.9, packQuantity: 1.5, refillShare: 1 },
  { name: 'Milk powder', unit: 'kg', price: 9.4, packQuantity: 0.5, refillShare: 0.55 },
  { name: 'Paper cups 200 ml', unit: 'pcs', price: 0.065, packQuantity: 100, refillShare: 0.5 },
  { name: 'Crema beans', unit: 'kg', price: 16.5, packQuantity: 1, refillShare: 0.2 },
  { name: 'Decaf beans', unit: 'kg', price: 21.8, packQuantity: 0.5, refillShare: 0.1 },
  { name: 'Cocoa powder', unit: 'kg', price: 11.2, packQuantity: 0.5, refillShare: 0.2 },
  { name: 'Oat drink', unit: 'l', price: 2.35, packQuantity: 6, refillShare: 0.15 },
  { name: 'Sugar sticks', unit: 'pcs', price: 0.018, packQuantity: 250, refillShare: 0.15 },
  { name: 'Wooden stirrers', unit: 'pcs', price: 0.009, packQuantity: 500, refillShare: 0.08 },
  { name: 'Cleaning tablets', unit: 'pcs', price: 0.42, packQuantity: 10, refillShare: 0.1 },
  { name: 'Descaler', unit: 'l', price: 14.6, packQuantity: 0.25, refillShare: 0 },
  { name: 'Brew unit seal kit', unit: 'pcs', price: 24, packQuantity: 1, refillShare: 0 },
  { name: 'Water filter cartridge', unit: 'pcs', price: null, packQuantity: 1, refillShare: 0 },
];

export const ROUTINE_REMARKS = [
  'Grinder set one step finer.',
  'Milk system rinsed and hoses checked.',
  'Customer asks for more oat drink next time.',
  'Drip tray was full. Showed the staff how to empty it.',
  'Daily cleaning had been skipped for several days.',
  'Use the delivery entrance: the front door is being rebuilt.',
];

export const POWER_FAULT_NOTES = [
  'Mains cable is frayed near the plug.',
  'Socket is loose and the machine restarts now and then.',
  'Fuse trips when the boiler heats up.',
];

export const LIGHTING_FAULT_NOTES = [
  'Cup light flickers.',
  'Left LED strip is dark. Spare part needed.',
  'Display backlight is very dim.',
];
