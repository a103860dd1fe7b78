#!/usr/bin/env node
import { runCommandLine } from './cli/commandLine';

process.exitCode = await runCommandLine(process.argv.slice(2));
