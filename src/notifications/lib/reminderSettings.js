// A Reminder record is { id, kind, targetId, offsetDays, enabled }. The records of one target
// form its setting, { isEnabled, offsets }; a target without records follows its kind's default.
import { groupBy } from "../../shared/lib/collections";
import { memoizeByReference } from "../../shared/lib/memoization";

export const MAX_OFFSET_DAYS = 30;

/** Returns `{ birthday, feast }`, each a Map from target id to its setting. */
export const indexReminderSettings = memoizeByReference((reminders) => {
  const settings = { birthday: new Map(), feast: new Map() };
  for (const records of groupBy(
    reminders,
    ({ kind, targetId }) => `${kind}:${targetId}`,
  ).values()) {
    const [{ kind, targetId, enabled }] = records;
    settings[kind].set(targetId, {
      isEnabled: enabled,
      offsets: records.map((record) => record.offsetDays),
    });
  }
  return settings;
});

export function isSameSetting(setting, otherSetting) {
  return (
    setting.isEnabled === otherSetting.isEnabled &&
    setting.offsets.join() === otherSetting.offsets.join()
  );
}

export function createReminderRecords(kind, targetId, { isEnabled, offsets }) {
  return offsets.map((offsetDays) => {
    if (!Number.isInteger(offsetDays) || offsetDays < 0 || offsetDays > MAX_OFFSET_DAYS) {
      throw new RangeError(
        `offsetDays must be between 0 and ${MAX_OFFSET_DAYS}, received ${offsetDays}`,
      );
    }
    return {
      id: `${kind}:${offsetDays}:${targetId}`,
      kind,
      targetId,
      offsetDays,
      enabled: isEnabled,
    };
  });
}

/**
 * Adds or removes `offsetDays`. Removing the last offset switches the reminder off and keeps that
 * offset.
 */
export function toggleOffset({ offsets }, offsetDays) {
  if (!offsets.includes(offsetDays)) {
    return {
      isEnabled: true,
      offsets: [...offsets, offsetDays].sort((left, right) => left - right),
    };
  }
  if (offsets.length === 1) return { isEnabled: false, offsets };
  return { isEnabled: true, offsets: offsets.filter((offset) => offset !== offsetDays) };
}

export function formatOffset(offsetDays) {
  if (offsetDays === 0) return "Le jour même";
  if (offsetDays === 1) return "La veille";
  if (offsetDays === 7) return "1 semaine avant";
  return `${offsetDays} jours avant`;
}
