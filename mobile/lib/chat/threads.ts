import { runtime } from '../runtime';
import { createThreads } from './createThreads';

export const threads = createThreads(runtime);
