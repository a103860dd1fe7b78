import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { endProcess, freePorts, waitFor } from './processes';
import { findProgram } from './programs';

export interface ObjectStore {
  /** The bucket's address, with its keys as the user name and password. */
  url: string;
  stop(): Promise<void>;
}

const KEYS = { accessKeyId: 'crew-travel', secretAccessKey: 'only-for-tests' };
const PARTS = ['master', 'volume', 'filer', 's3'];

const findSeaweed = (): string | undefined => findProgram(['weed']);

/** A throwaway S3-compatible server on loopback, with one bucket that accepts only signed requests. */
export async function startSeaweed(): Promise<ObjectStore> {
  const weed = findSeaweed();
  if (!weed) throw new Error('SeaweedFS is not installed: put its weed on PATH (conda-forge has it).');

  const folder = mkdtempSync(join(tmpdir(), 'crew-travel-seaweed-'));
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  const identities = [{ name: 'tests', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));

  const ports = await freePorts(PARTS.length * 2);
  const args = [
    ...['server', '-s3', `-dir=${folder}`, '-s3.config=s3.json', '-ip=127.0.0.1', '-ip.bind=127.0.0.1'],
    ...PARTS.map((part, index) => `-${part}.port=${ports[index]}`),
    ...PARTS.map((part, index) => `-${part}.port.grpc=${ports[PARTS.length + index]}`),
    ...['-s3.port.iceberg=0', `-s3.localSocket=${folder}/s3.sock`, `-filer.localSocket=${folder}/filer.sock`],
    ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-master.electionTimeout=1s'],
    ...['-volume.max=32', '-volume.minFreeSpace=0'],
  ];
  const server = spawn(weed, args, { cwd: folder, stdio: 'ignore' });
  const stop = async (): Promise<void> => {
    await endProcess(server, 'SIGKILL');
    rmSync(folder, { recursive: true, force: true });
    // Its sockets have no setting, and a killed server leaves them behind.
    PARTS.forEach((part, index) => {
      rmSync(`/tmp/seaweedfs-${part}-grpc-${ports[PARTS.length + index]}.sock`, { force: true });
    });
  };

  const bucket = new URL(`http://127.0.0.1:${ports[PARTS.indexOf('s3')]}/crew-travel`);
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  try {
    await waitFor('SeaweedFS to store a file', async () => {
      await client.fetch(bucket, { method: 'PUT' });
      return (await client.fetch(`${bucket}/ready`, { method: 'PUT', body: 'yes' })).ok;
    });
  } catch (error) {
    await stop();
    throw error;
  }
  bucket.username = KEYS.accessKeyId;
  bucket.password = KEYS.secretAccessKey;
  return { url: bucket.href, stop };
}
