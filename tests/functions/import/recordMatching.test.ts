import { buildActivityType, buildArticle, buildCustomer } from '../../support/builders';
import { matchRowError, previewImport } from './importPreview';

describe('importing customers', () => {
  const customer = buildCustomer({ name: 'Nord', postcode: '24103', city: 'Kiel' });

  it('previews the previous and the new value of a change', () => {
    const { previewRows } = previewImport('customers', 'Name;PLZ;Ort\nNord;24103;Wik', [customer]);

    expect(previewRows).toEqual([
      {
        rowNumber: 2,
        status: 'changed',
        title: 'Nord',
        changes: [{ label: 'City', previousValue: 'Kiel', value: 'Wik' }],
      },
    ]);
  });

  it('leaves a field alone when the file lacks its column', () => {
    expect(previewImport('customers', 'Name\nNord', [customer]).statuses).toEqual(['unchanged']);
  });

  it('clears a field whose cell is empty', () => {
    const { changes } = previewImport('customers', 'Name;PLZ;Ort\nNord;24103;', [customer]);

    expect(changes[0].changedFields).toEqual({ city: null });
  });

  it('creates a customer of the same name at another postcode', () => {
    expect(previewImport('customers', 'Name;PLZ\nNord;20359', [customer]).statuses).toEqual([
      'new',
    ]);
  });

  it('skips the later row of a repeated key', () => {
    expect(previewImport('customers', 'Name;PLZ\nNord;24103\nNORD;24103')).toMatchObject({
      records: [{ name: 'Nord' }],
      rowErrors: [matchRowError(3, 'Duplicate name and postcode: row 2')],
    });
  });

  it('skips a change that fits several stored customers', () => {
    const customers = [customer, buildCustomer({ name: 'Nord', postcode: '20359' })];

    const { rowErrors } = previewImport('customers', 'Name;Telefon\nNord;0431 1', customers);

    expect(rowErrors).toEqual([matchRowError(2, '2 entries in Brewslip have this name')]);
  });

  it('does not reuse the id of an imported customer that was renamed', () => {
    const [importedCustomer] = previewImport('customers', 'Name\nNord').records;

    const { records } = previewImport('customers', 'Name\nNord', [
      { ...importedCustomer, name: 'Süd' },
    ]);

    expect(records[0].id).not.toBe(importedCustomer.id);
  });

  it('keeps a deactivated customer deactivated', () => {
    const { statuses } = previewImport('customers', 'Name;Aktiv\nNord;', [
      { ...customer, active: false },
    ]);

    expect(statuses).toEqual(['unchanged']);
  });

  it.each([
    [`${'x'.repeat(121)};ja`, 'Customer name: Use at most 120 characters.'],
    ['Nord;vielleicht', 'Active: Write Yes or No instead of “vielleicht”.'],
  ])('names the column of an invalid value (%#)', (row, message) => {
    expect(previewImport('customers', `Name;Aktiv\n${row}`).rowErrors).toEqual([
      { rowNumber: 2, message },
    ]);
  });
});

describe('importing articles', () => {
  const article = buildArticle({ name: 'Milk', articleNumber: 'A-1', unit: 'kg' });

  it('reads German price spellings', () => {
    const content = 'Bezeichnung;Preis (EUR)\nA;0,246\nB;12,50\nC;1.234,56\nD;12,50 €';

    const { records } = previewImport('articles', content);

    expect(records.map(record => record.price)).toEqual([0.246, 12.5, 1234.56, 12.5]);
  });

  it('names the ambiguity of a price column with only 1,234', () => {
    const { rowErrors } = previewImport('articles', 'Name;Preis\nMilk;1,234');

    expect(rowErrors).toEqual([matchRowError(2, '“1,234” is ambiguous. Write 1234 if')]);
  });

  it('skips a total row', () => {
    const { rowErrors } = previewImport('articles', 'Name;Preis\nMilk;2\nSumme;2');

    expect(rowErrors).toEqual([matchRowError(3, 'holds a total')]);
  });

  it('previews the unit "pcs" for a list without a unit column', () => {
    const [row] = previewImport('articles', 'Name\nCups').previewRows;

    expect(row.changes).toEqual([{ label: 'Unit', previousValue: null, value: 'pcs' }]);
  });

  it('keeps the stored unit for a list without a unit column', () => {
    expect(previewImport('articles', 'Name\nMilk', [article]).statuses).toEqual(['unchanged']);
  });

  it('renames the article that has the number', () => {
    const { records } = previewImport('articles', 'Art.-Nr.;Name\nA-1;Oat milk', [article]);

    expect(records).toMatchObject([{ id: article.id, name: 'Oat milk' }]);
  });

  it('updates prices from a list without names', () => {
    expect(previewImport('articles', 'Art.-Nr.;Preis\nA-1;3', [article])).toMatchObject({
      missingFields: [],
      records: [{ name: 'Milk', price: 3 }],
    });
  });

  it('creates an article of the same name with another number', () => {
    expect(previewImport('articles', 'Art.-Nr.;Name\nA-2;Milk', [article]).statuses).toEqual([
      'new',
    ]);
  });

  it('adds the number to a stored article that has none', () => {
    const storedArticles = [{ ...article, articleNumber: null }];

    const { records } = previewImport('articles', 'Art.-Nr.;Name\nA-1;Milk', storedArticles);

    expect(records).toMatchObject([{ id: article.id, articleNumber: 'A-1' }]);
  });

  it('reserves a numbered article for the row with its number', () => {
    const { statuses } = previewImport('articles', 'Art.-Nr.;Name\n;Milk\nA-1;Milk', [article]);

    expect(statuses).toEqual(['new', 'unchanged']);
  });
});

describe('importing activity types', () => {
  it('matches by label', () => {
    const storedTypes = [buildActivityType({ label: 'Cleaning' })];

    const { statuses } = previewImport('activityTypes', 'Taetigkeit\nCleaning\nAudit', storedTypes);

    expect(statuses).toEqual(['unchanged', 'new']);
  });
});

it('does not duplicate a customer whose postcode lost its leading zero', () => {
  const customers = [buildCustomer({ name: 'Adler', customerNumber: '7', postcode: '01067' })];

  expect(
    previewImport('customers', 'Kd.-Nr.;Firma;PLZ\n7;Adler;1067', customers).rowErrors,
  ).toEqual([matchRowError(2, 'this name and number exists')]);
});

it('does not take a house number for the customer number', () => {
  expect(previewImport('customers', 'Firma;Straße;Nr.\nAdler;Ring;12').records).toMatchObject([
    { customerNumber: null },
  ]);
});
