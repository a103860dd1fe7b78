import { counted } from '@crew-travel/contract/text/counts';
import { checkAddress } from '../doctor/address';
import { checkCertificate } from '../doctor/certificate';
import { checkMail, checkPush } from '../doctor/delivery';
import { toFix, type Diagnosis } from '../doctor/diagnosis';
import { checkBackup, checkDisk, checkFiles } from '../doctor/storage';
import { checkZoneRules } from '../doctor/zoneRules';
import type { Services } from '../platform/services';
import { CommandError, type Command } from './command';
import { failureWords } from './failureWords';
import { withData } from './serverData';

const CHECKS: Record<string, (services: Services) => Promise<Diagnosis>> = {
  Address: checkAddress,
  Certificate: checkCertificate,
  Disk: checkDisk,
  Files: checkFiles,
  Mail: checkMail,
  Push: checkPush,
  Backup: checkBackup,
  'Zone rules': checkZoneRules,
};

const failed = (error: unknown): Diagnosis =>
  toFix(failureWords(error) ?? String(error), 'Put that right, and run crew-travel doctor again.');

const row = (verdict: string, subject: string, text: string): string =>
  verdict.padEnd(6) + subject.padEnd(13) + text;

export const doctorCommand: Command = {
  name: 'doctor',
  summary: 'Checks the address, certificate, disk, files, mail, push, last backup and zone rules.',
  async run() {
    const results = await withData((services) =>
      Promise.all(
        Object.entries(CHECKS).map(async ([subject, check]) => ({
          subject,
          ...(await check(services).catch(failed)),
        })),
      ),
    );
    for (const { verdict, subject, found, advice } of results) {
      console.log(row(verdict, subject, found));
      if (advice) console.log(row('', '', advice));
    }
    const faults = results.filter(({ verdict }) => verdict === 'FIX').length;
    if (faults > 0) throw new CommandError(`\n${counted(faults, 'thing')} to fix.`);
    console.log('\nNothing to fix.');
  },
};
