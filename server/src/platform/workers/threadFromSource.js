// A thread does not inherit the TypeScript loader of the test runner or script that started it.
import { register } from 'tsx/esm/api';

register();

export default (await import('./thread.ts')).default;
