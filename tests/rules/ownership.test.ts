import { randomUUID } from 'node:crypto';
import {
  collection,
  deleteDoc,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { ENTITY_TYPES } from '../../src/domain/masterData/entityTypes';
import { buildCompany, buildSealedReport } from '../support/builders';
import { updateDocument, writeDocument } from '../support/emulatorDatabase';
import { createReportDocument } from '../support/submitReport';
import {
  connectFirestore,
  createActor,
  createRecord,
  editRecord,
  getOutcome,
  type Actor,
} from './rulesFixture';

async function createActors() {
  const manager = await createActor({ role: 'manager' });
  return {
    technician: await createActor(),
    manager,
    deactivatedManager: await createActor({ role: 'manager', active: false }),
    unsubscribedManager: await createActor({ role: 'manager' }, { subscriptionActive: false }),
    otherCompanyManager: {
      ...(await createActor({ role: 'manager' })),
      companyId: manager.companyId,
    },
    signedOut: { ...manager, firestore: connectFirestore(null) },
  };
}

type Actors = Awaited<ReturnType<typeof createActors>>;
type ActorName = keyof Actors;

const NOBODY: ActorName[] = [];
const MANAGERS: ActorName[] = ['manager'];
const ACTIVE_MEMBERS: ActorName[] = ['technician', 'manager'];
const ALL_MEMBERS: ActorName[] = [...ACTIVE_MEMBERS, 'deactivatedManager', 'unsubscribedManager'];

const AUTHORED_COLLECTIONS = ['reports', 'reportSummaries', 'weeklySummaries'];
const OFFICE_COLLECTIONS = ['users', 'billingStatements', 'auditEntries'];
const INTERNAL_COLLECTIONS = ['mediaFiles', 'mediaChunks', 'statementCounters'];

let actors: Actors;

beforeAll(async () => {
  actors = await createActors();
});

/** Runs `operation` as every actor. The rules denied it to each one that the result omits. */
async function listAllowedActors(operation: (actor: Actor) => Promise<unknown>): Promise<string[]> {
  const outcomes = await Promise.all(Object.values(actors).map(operation).map(getOutcome));
  return Object.keys(actors).filter((_, index) => outcomes[index] === 'allowed');
}

/** Stores a document of the actor's company, by default with the actor as its author. */
async function seedDocument(actor: Actor, collectionName: string, userId = actor.userId) {
  const fields = { id: randomUUID(), companyId: actor.companyId, userId };
  await writeDocument(collectionName, fields);
  return doc(actor.firestore, collectionName, fields.id);
}

function listReaders(collectionName: string, authorId?: string) {
  return listAllowedActors(async actor =>
    getDocFromServer(await seedDocument(actor, collectionName, authorId)),
  );
}

function queryCompany(
  { firestore, companyId }: Actor,
  collectionName: string,
  ...filters: QueryConstraint[]
) {
  const companyFilter = where('companyId', '==', companyId);
  return getDocsFromServer(query(collection(firestore, collectionName), companyFilter, ...filters));
}

describe('companies', () => {
  const getReference = (actor: Actor) => doc(actor.firestore, 'companies', actor.companyId);

  it('are read by members, also when blocked', async () => {
    expect(await listAllowedActors(actor => getDocFromServer(getReference(actor)))).toEqual(
      ALL_MEMBERS,
    );
  });

  it('have a profile that only their managers edit', async () => {
    const profile = { name: 'Nordkaffee', address: null, currency: 'CHF', hourlyRate: 72.5 };

    expect(await listAllowedActors(actor => updateDoc(getReference(actor), profile))).toEqual(
      MANAGERS,
    );
  });

  it('have a subscription that no client changes', async () => {
    const toggleSubscription = (actor: Actor) =>
      updateDoc(getReference(actor), { subscriptionActive: actor === actors.unsubscribedManager });

    expect(await listAllowedActors(toggleSubscription)).toEqual(NOBODY);
  });

  it('are created by no client', async () => {
    const createCompany = (actor: Actor) =>
      setDoc(doc(collection(actor.firestore, 'companies')), buildCompany());

    expect(await listAllowedActors(createCompany)).toEqual(NOBODY);
  });

  it('are deleted by no client', async () => {
    expect(await listAllowedActors(actor => deleteDoc(getReference(actor)))).toEqual(NOBODY);
  });
});

describe('the own user document', () => {
  const getReference = (actor: Actor) => doc(actor.firestore, 'users', actor.userId);

  it('is read by every signed-in user, also when blocked', async () => {
    expect(await listAllowedActors(actor => getDocFromServer(getReference(actor)))).toEqual([
      ...ALL_MEMBERS,
      'otherCompanyManager',
    ]);
  });

  it.each([{ role: 'manager' }, { active: true }])('is set to %j by no client', async fields => {
    expect(await listAllowedActors(actor => updateDoc(getReference(actor), fields))).toEqual(
      NOBODY,
    );
  });

  it.each([{ role: 'technician' }, { companyId: 'other' }])(
    'overrides a manager token when it changes to %j',
    async fields => {
      const actor = await createActor({ role: 'manager' });
      await updateDocument('users', actor.userId, fields);

      expect(await getOutcome(queryCompany(actor, 'auditEntries'))).toBe('denied');
    },
  );
});

describe.each(ENTITY_TYPES)('%s', entityType => {
  const creators = ['customers', 'machines'].includes(entityType) ? ACTIVE_MEMBERS : MANAGERS;

  it('are read by active members', async () => {
    expect(await listReaders(entityType)).toEqual(ACTIVE_MEMBERS);
  });

  it('are listed by active members', async () => {
    expect(await listAllowedActors(actor => queryCompany(actor, entityType))).toEqual(
      ACTIVE_MEMBERS,
    );
  });

  it(`are created by a ${creators.join(' or ')}`, async () => {
    expect(await listAllowedActors(actor => createRecord(actor, entityType))).toEqual(creators);
  });

  it('are edited by managers only', async () => {
    expect(
      await listAllowedActors(actor => editRecord(actor, entityType, { active: false })),
    ).toEqual(MANAGERS);
  });
});

it('reports are created by active members', async () => {
  const createReport = (actor: Actor) =>
    createReportDocument(
      actor,
      buildSealedReport({ companyId: actor.companyId, userId: actor.userId }),
    );

  expect(await listAllowedActors(createReport)).toEqual(ACTIVE_MEMBERS);
});

describe.each(AUTHORED_COLLECTIONS)('%s', collectionName => {
  it('are read by their active author', async () => {
    expect(await listReaders(collectionName)).toEqual(ACTIVE_MEMBERS);
  });

  it('are listed by their active author', async () => {
    const listOwn = (actor: Actor) =>
      queryCompany(actor, collectionName, where('userId', '==', actor.userId));

    expect(await listAllowedActors(listOwn)).toEqual(ACTIVE_MEMBERS);
  });

  it('of a colleague are read by managers only', async () => {
    expect(await listReaders(collectionName, 'colleague')).toEqual(MANAGERS);
  });
});

it.each(OFFICE_COLLECTIONS)('%s are read by managers only', async collectionName => {
  expect(await listReaders(collectionName)).toEqual(MANAGERS);
});

it.each([...AUTHORED_COLLECTIONS, ...OFFICE_COLLECTIONS])(
  '%s of the whole company are listed by managers only',
  async collectionName => {
    expect(await listAllowedActors(actor => queryCompany(actor, collectionName))).toEqual(MANAGERS);
  },
);

it.each(['reports', 'billingStatements'])(
  '%s are queried by id by managers only',
  async collectionName => {
    const queryById = async (actor: Actor) => {
      const { id } = await seedDocument(actor, collectionName, 'colleague');
      return queryCompany(actor, collectionName, where(documentId(), 'in', [id]));
    };

    expect(await listAllowedActors(queryById)).toEqual(MANAGERS);
  },
);

it.each(INTERNAL_COLLECTIONS)('%s are read by no client', async collectionName => {
  expect(await listReaders(collectionName)).toEqual(NOBODY);
});

it.each([...ENTITY_TYPES, 'reports', 'reportSummaries'])(
  'a missing document of %s is looked up by active members of any company',
  async collectionName => {
    const getMissing = (actor: Actor) =>
      getDocFromServer(doc(actor.firestore, collectionName, 'missing'));

    expect(await listAllowedActors(getMissing)).toEqual([...ACTIVE_MEMBERS, 'otherCompanyManager']);
  },
);

describe('writes that no client makes', () => {
  const serverCollections = [
    'reportSummaries',
    'weeklySummaries',
    ...OFFICE_COLLECTIONS,
    ...INTERNAL_COLLECTIONS,
  ];

  it.each(serverCollections)('creating %s', async collectionName => {
    const createDocument = ({ firestore, ...owner }: Actor) =>
      setDoc(doc(collection(firestore, collectionName)), owner);

    expect(await listAllowedActors(createDocument)).toEqual(NOBODY);
  });

  it.each([...serverCollections, 'reports'])('updating %s', async collectionName => {
    const editDocument = async (actor: Actor) =>
      updateDoc(await seedDocument(actor, collectionName), { remarks: 'Edited' });

    expect(await listAllowedActors(editDocument)).toEqual(NOBODY);
  });

  it.each([...serverCollections, 'reports', ...ENTITY_TYPES])(
    'deleting %s',
    async collectionName => {
      const deleteDocument = async (actor: Actor) =>
        deleteDoc(await seedDocument(actor, collectionName));

      expect(await listAllowedActors(deleteDocument)).toEqual(NOBODY);
    },
  );
});
