import { pull } from 'es-toolkit';
import { setImmediate } from 'node:timers/promises';

import type { ArchiveRecord } from '@/features/memories/records/types';
import { createFakeCloud, type FakeCloud } from '@dev/fakeSyncStore';

import type { Device } from '../devices';
import { applyRandomEdit } from './applyRandomEdit';
import { createRandom, type Random } from './createRandom';
import { createSimulatedDevice } from './createSimulatedDevice';
import type { RequestFault } from './createSimulatedDrive';

const STEP_COUNT = 1000;
const PROBABILITIES = { edit: 0.04, cycle: 0.1, fault: 0.06 };
const FAULT_REASONS = ['unreachable', 'serverError', 'serverError', 'quotaFull'];
const CLOCK_OFFSETS_MS = [0, 0, 60_000, -365 * 24 * 60 * 60_000];
const CLOCK_STEPS_MS = [0, 1000, 60 * 60_000];

interface Simulation {
  cloud: FakeCloud;
  devices: Device[];
  /** Has taken no part, so whatever it receives comes from the cloud. */
  newDevice: Device;
  /** Every version of every record that an edit has produced. */
  editedVersions: ArchiveRecord[];
}

export async function listRecords(device: Device, condition = "syncState <> 'local'") {
  const rows = await device.database.query(
    `SELECT json FROM records WHERE ${condition} ORDER BY id`,
  );
  return rows.map(({ json }): ArchiveRecord => JSON.parse(json));
}

function pickFault({ getFraction, pickItem }: Random): RequestFault | null {
  if (getFraction() >= PROBABILITIES.fault) return null;
  return { reason: pickItem(FAULT_REASONS), isApplied: pickItem([true, false]) };
}

/**
 * Interleaves the edits and the single cloud requests of three devices at random, and fails some
 * requests. Calls `onEdit` after each edit, and resolves when the running cycles have ended.
 */
export async function runSimulation(
  seed: number,
  onEdit: (simulation: Simulation) => Promise<void>,
): Promise<Simulation> {
  const random = createRandom(seed);
  const cloud = createFakeCloud('online');
  const pendingRequests: ((fault: RequestFault | null) => void)[] = [];
  let scheduleRequest = () => new Promise((resolve) => pendingRequests.push(resolve));
  const addDevice = () => createSimulatedDevice(cloud, random, () => scheduleRequest());
  const devices = [await addDevice(), await addDevice(), await addDevice()];
  const simulation = { cloud, devices, newDevice: await addDevice(), editedVersions: [] };
  for (const device of devices) device.advanceClock(random.pickItem(CLOCK_OFFSETS_MS));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const device = random.pickItem(devices);
    if (random.getFraction() < PROBABILITIES.edit) {
      const elapsedMs = random.pickItem(CLOCK_STEPS_MS);
      devices.forEach(({ advanceClock }) => advanceClock(elapsedMs));
      const [{ revision }] = await device.database.query(
        'SELECT max(revision) AS revision FROM records',
      );
      await applyRandomEdit(device, random);
      simulation.editedVersions.push(...(await listRecords(device, `revision > ${revision}`)));
      await onEdit(simulation);
    } else if (pendingRequests.length === 0 || random.getFraction() < PROBABILITIES.cycle) {
      void device.engine.runCycle();
    } else {
      const runRequest = random.pickItem(pendingRequests);
      pull(pendingRequests, [runRequest]);
      runRequest(pickFault(random));
    }
    await setImmediate();
  }

  scheduleRequest = async () => null;
  pendingRequests.forEach((runRequest) => runRequest(null));
  await setImmediate();
  return simulation;
}
