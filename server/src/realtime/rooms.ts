// Sockets are grouped only by who they are. Who may hear something is worked out from the database each time.

export function accountRoom(accountId: string): string {
  return `account:${accountId}`;
}

export function sessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function officeRoom(teamId: string): string {
  return `office:${teamId}`;
}
