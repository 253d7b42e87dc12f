import type { EntityType } from '../masterData/entityTypes';

export type ValueType = 'text' | 'decimal' | 'integer' | 'boolean';

export interface FieldDefinition {
  /** Shown in the preview, and the header of the exported column. */
  label: string;
  valueType: ValueType;
  /** Recognised besides `label` and the field's name. An earlier header wins over a later one. */
  headers: string[];
}

function defineField(label: string, valueType: ValueType, headerList: string): FieldDefinition {
  return { label, valueType, headers: headerList.split(', ') };
}

const CUSTOMER_NAME_HEADERS =
  'Customer name, Kundenname, Company, Company name, Firma, Firmenname, Client, Kunde';
const CUSTOMER_NUMBER_HEADERS =
  'Kundennummer, Kd.-Nr., Debitorennummer, Debitor, Account number, Client number, Customer ID, Kunden-ID';
const POSTCODE_HEADERS = 'Postcode, Postal code, ZIP, ZIP code, PLZ, Postleitzahl';

const ACTIVE_FIELD = defineField('Active', 'boolean', 'Aktiv, Is active');

/** The importable fields of each entity type, in the order of the exported columns. */
export const IMPORT_FIELDS = {
  customers: {
    customerNumber: defineField('Customer number', 'text', CUSTOMER_NUMBER_HEADERS),
    name: defineField(
      'Customer name',
      'text',
      `Company, Firma, Name, Name 1, Customer, ${CUSTOMER_NAME_HEADERS}`,
    ),
    street: defineField(
      'Street',
      'text',
      'Street address, Straße, Str., Straße und Hausnummer, Straße Hausnummer, Straße Nr., Address, Address line 1, Adresse, Anschrift',
    ),
    postcode: defineField('Postcode', 'text', POSTCODE_HEADERS),
    city: defineField('City', 'text', 'Town, Ort, Stadt'),
    contactName: defineField(
      'Contact person',
      'text',
      'Ansprechpartner, Ansprechpartner/in, Ansprechperson, Kontaktperson, Contact, Kontakt',
    ),
    contactPhone: defineField(
      'Phone',
      'text',
      'Phone number, Telephone, Telephone number, Telefon, Telefonnummer, Tel., Tel.-Nr., Rufnummer, Mobile, Mobil, Handy',
    ),
    active: ACTIVE_FIELD,
  },
  machines: {
    qrCode: defineField(
      'QR code',
      'text',
      'QR, Code, Machine code, Maschinencode, Barcode, Machine number, Maschinennummer, Automatennummer, Gerätenummer, Inventarnummer, Asset number',
    ),
    serial: defineField('Serial number', 'text', 'Seriennummer, S/N, Fabriknummer'),
    model: defineField(
      'Model',
      'text',
      'Modell, Machine model, Machine type, Maschinentyp, Gerätetyp, Type, Typ, Gerät',
    ),
    customerNumber: defineField('Customer number', 'text', CUSTOMER_NUMBER_HEADERS),
    customerName: defineField('Customer name', 'text', `Customer, ${CUSTOMER_NAME_HEADERS}`),
    customerPostcode: defineField('Customer postcode', 'text', `Kunden-PLZ, ${POSTCODE_HEADERS}`),
    location: defineField('Location', 'text', 'Standort, Aufstellort, Aufstellungsort, Stellplatz'),
    visitIntervalDays: defineField(
      'Visit interval (days)',
      'integer',
      'Interval, Interval days, Besuchsintervall, Intervall, Intervall Tage, Besuchsrhythmus, Turnus',
    ),
    lastCounter: defineField(
      'Counter reading',
      'integer',
      'Opening counter, Counter, Zählerstand, Anfangszählerstand, Letzter Zählerstand, Zähler',
    ),
    active: ACTIVE_FIELD,
  },
  articles: {
    articleNumber: defineField(
      'Article number',
      'text',
      'Artikelnummer, Art.-Nr., Item number, Product number, SKU',
    ),
    name: defineField(
      'Article name',
      'text',
      'Name, Artikelname, Artikelbezeichnung, Bezeichnung, Product name, Item name, Article, Artikel, Product, Produkt, Item, Description, Beschreibung',
    ),
    unit: defineField('Unit', 'text', 'Einheit, Mengeneinheit, ME, Unit of measure, UoM'),
    price: defineField(
      'Price',
      'decimal',
      'Unit price, Net price, Sales price, Preis, Einzelpreis, Nettopreis, Preis netto, Verkaufspreis, VK, VK-Preis, VK netto, Stückpreis',
    ),
    active: ACTIVE_FIELD,
  },
  activityTypes: {
    label: defineField(
      'Activity',
      'text',
      'Activity type, Tätigkeit, Tätigkeitsart, Aktivität, Leistung, Name, Bezeichnung',
    ),
    active: ACTIVE_FIELD,
  },
} satisfies Record<EntityType, Record<string, FieldDefinition>>;

export type ImportFieldName<Type extends EntityType> = keyof (typeof IMPORT_FIELDS)[Type] & string;

export function listImportFields(entityType: EntityType): (FieldDefinition & { name: string })[] {
  const fields: Record<string, FieldDefinition> = IMPORT_FIELDS[entityType];
  return Object.entries(fields).map(([name, field]) => ({ name, ...field }));
}
