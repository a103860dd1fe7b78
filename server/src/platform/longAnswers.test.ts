import Fastify from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { checkLongAnswersInTurns } from './longAnswers';

const listSchema = z.array(z.object({ id: z.number() }));
const rows = Array.from({ length: 1500 }, (_, id) => ({ id, passwordHash: 'secret' }));
const shown = rows.map(({ id }) => ({ id }));

function answerOf(schema, value) {
  const app = Fastify().setSerializerCompiler(serializerCompiler);
  checkLongAnswersInTurns(app);
  return app.get('/', { schema: { response: { 200: schema } } }, () => value).inject('/');
}

test('a long answer holds only what its schema names', async () => {
  const list = await answerOf(listSchema, rows);
  expect([list.headers['content-type'], list.json()]).toEqual(['application/json; charset=utf-8', shown]);
  const preview = await answerOf(z.object({ count: z.number(), rows: listSchema }), {
    count: 1,
    rows,
    unnamed: rows,
  });
  expect(preview.json()).toEqual({ count: 1, rows: shown });
});

test('one bad row fails it', async () => {
  expect((await answerOf(listSchema, [...rows, { id: 'last' }])).statusCode).toBe(500);
});
