// A closed page runs nothing: the server sends a browser's reminders.

export function defineBackgroundTasks(): void {}

export function registerBackgroundTasks(): void {}
