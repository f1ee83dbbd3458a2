import type { TimeZoneChoices } from '@rqa/domain/schemas/company';
import { localZone, presentZoneName } from '@rqa/domain/time-zones';
import type { AdminCaller } from '../core/caller.ts';
import type { Call, Context } from '../core/context.ts';
import { invalidFields, refuseIf } from '../core/errors.ts';
import { write, type Writing } from '../core/write.ts';
import type { Db } from '../db/connection.ts';
import { changeCompany, lockCompany } from './company.ts';

const ZONES = [...new Set([...Intl.supportedValuesOf('timeZone').map(presentZoneName), 'UTC'])].sort();

/** The listed zone that a name stands for, in any letter case and under any of its aliases. */
function listedZone(name: string): string | undefined {
  try {
    const zone = presentZoneName(
      Intl.DateTimeFormat('en', { timeZone: name.trim() }).resolvedOptions().timeZone,
    );
    return ZONES.find((listed) => listed === zone);
  } catch {
    return undefined;
  }
}

/** A company with no stored zone keeps the one that it runs in, unless it is new and no setting names one. */
export async function storeRunningZone(db: Db, setting: string | undefined): Promise<void> {
  const store = db
    .updateTable('company')
    .set({ timeZone: setting ?? localZone() })
    .where('timeZone', 'is', null);
  await (setting ? store : store.where('zoneFromDevice', '=', 0)).execute();
}

/** A new company takes the zone of the first super admin who signs in from a device that names one. */
export async function adoptDeviceZone(
  tx: Writing<Call<AdminCaller>>,
  name: string | undefined,
): Promise<void> {
  const timeZone = name && tx.caller.role === 'super_admin' && listedZone(name);
  if (!timeZone || (await lockCompany(tx)).timeZone) return;
  await changeCompany(
    tx,
    { timeZone },
    { action: 'company.time_zone', to: timeZone, note: 'taken from this device' },
  );
}

export function readTimeZones({ timeZone, timeZoneSetting }: Context): TimeZoneChoices {
  return { timeZone, fixed: timeZoneSetting !== undefined, zones: ZONES };
}

export function changeTimeZone(call: Call<AdminCaller>, name: string): Promise<{ timeZone: string }> {
  const timeZone = listedZone(name);
  if (!timeZone) throw invalidFields({ timeZone: 'Choose a time zone such as Asia/Kolkata' });
  const overridden = call.timeZoneSetting !== undefined && listedZone(call.timeZoneSetting) !== timeZone;
  refuseIf(
    overridden ? "The server's TIME_ZONE setting decides the zone. Unset it to choose one here." : null,
  );
  return write(call, async (tx) => {
    const from = (await lockCompany(tx)).timeZone;
    if (from !== timeZone)
      await changeCompany(tx, { timeZone }, { action: 'company.time_zone', from, to: timeZone });
    return { timeZone };
  });
}
