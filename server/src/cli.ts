#!/usr/bin/env node
import { keepHeapSmall } from './platform/heap';

keepHeapSmall();
// Imported only now, since loading the libraries is what first grows the heap.
const { runCommandLine } = await import('./cli/commandLine');

process.exitCode = await runCommandLine(process.argv.slice(2));
