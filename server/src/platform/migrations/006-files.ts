import type { Kysely } from 'kysely';
import { createIndex, createTable } from './columns';

async function createFiles(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'files', ['id'], {
    id: 'text',
    teamId: '-> teams',
    uploaderId: '-> users',
    mime: 'text',
    size: 'integer',
    createdAt: 'text',
  });
  await createIndex(db, 'files', ['uploaderId']);
  await createTable(db, 'attachments', ['recordId'], {
    recordId: 'text',
    fileId: '-> files',
    userId: '-> users',
  });
  await createIndex(db, 'attachments', ['fileId']);
  await createIndex(db, 'attachments', ['userId']);
  await createTable(db, 'firstAnswers', ['userId', 'action', 'clientId'], {
    userId: '-> users',
    action: 'text',
    clientId: 'text',
    answer: 'text',
  });
}

async function createDocuments(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'documents', ['id'], {
    id: 'text',
    weekendId: '-> weekends',
    userId: '-> users',
    category: 'text',
    title: 'text',
    bookingRef: 'text?',
    itemId: 'text?',
    fileUrl: 'text',
    mime: 'text',
    uploadedAt: 'text',
  });
  await createIndex(db, 'documents', ['weekendId', 'userId']);
}

async function createPapers(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'papers', ['id'], {
    id: 'text',
    teamId: '-> teams',
    userId: '-> users',
    clientId: 'text',
    type: 'text',
    numberLast4: 'text',
    country: 'text',
    expiresOn: 'text?',
    fileUrl: 'text',
    mime: 'text',
    status: 'text',
    rejectReason: 'text?',
    submittedAt: 'text',
  });
  await createIndex(db, 'papers', ['teamId', 'userId']);
  await createTable(db, 'paperRequests', ['id'], {
    id: 'text',
    teamId: '-> teams',
    userId: '-> users',
    type: 'text',
    description: 'text',
    dueDate: 'text?',
    state: 'text',
    paperId: '-> papers?',
    rejectReason: 'text?',
    createdAt: 'text',
  });
  await createIndex(db, 'paperRequests', ['teamId', 'userId']);
}

async function createExpenses(db: Kysely<unknown>): Promise<void> {
  await createTable(db, 'expenses', ['id'], {
    id: 'text',
    teamId: '-> teams',
    userId: '-> users',
    clientId: 'text',
    weekendId: '-> weekends',
    hundredths: 'integer',
    currency: 'text',
    category: 'text',
    spentOn: 'text',
    note: 'text',
    receiptUrl: 'text?',
    receiptMime: 'text?',
    status: 'text',
    reviewerId: '-> users?',
    rejectReason: 'text?',
    version: 'integer',
    createdAt: 'text',
    updatedAt: 'text',
  });
  await createIndex(db, 'expenses', ['userId']);
  await createIndex(db, 'expenses', ['teamId', 'status']);
  await createIndex(db, 'expenses', ['weekendId']);
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await createFiles(db);
  await createDocuments(db);
  await createPapers(db);
  await createExpenses(db);
}
