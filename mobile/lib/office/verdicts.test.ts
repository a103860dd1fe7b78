import { withVerdicts } from './verdicts';

const person = (id, role, more = {}) => ({
  id,
  role,
  email: '',
  state: 'active',
  representedUserIds: [],
  ...more,
});
const people = [
  person('ilka', 'crew'),
  person('tom', 'crew'),
  person('stig', 'crew', { state: 'deactivated' }),
  person('mara', 'manager', { representedUserIds: ['ilka', 'tom'] }),
];

function changesAfter(edits) {
  const given = withVerdicts(people, {}).map(({ person: { id }, verdict }) => [
    id,
    { ...verdict, ...edits[id] },
  ]);
  return withVerdicts(people, Object.fromEntries(given)).map(({ changes }) => changes);
}

test('only what differs from the backup is a correction', () => {
  expect(changesAfter({ mara: { representedUserIds: ['tom', 'ilka'] } })).toEqual([{}, {}, {}, {}]);
});

test('a manager loses a driver who has left or changed role, and can gain one who is back', () => {
  const changes = changesAfter({
    ilka: { role: 'coordinator' },
    tom: { standing: 'left', role: 'manager' },
    stig: { standing: 'stays' },
    mara: { representedUserIds: ['ilka', 'tom', 'stig'] },
  });
  expect(changes).toEqual([
    { role: 'coordinator' },
    { standing: 'left' },
    { standing: 'stays' },
    { representedUserIds: ['stig'] },
  ]);
});
