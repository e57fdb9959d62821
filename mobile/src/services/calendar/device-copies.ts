import { DAYS_KEPT_ON_PHONE } from '@feenote/domain/api/sync';
import { daysBetween, localDay } from '@feenote/domain/days';
import { spanOf } from '@feenote/domain/event-days';
import { noop } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';

import { takeTurns } from '@/device/in-turn';
import type { DeviceCalendar, EventCopy } from '@/device/schedule';
import { shownFields } from '@/storage/local-record';
import type { Records } from '@/storage/records';

// The server's day can be this far from the phone's.
const ZONE_MARGIN_DAYS = 2;

/** Keeps the events that were added to the phone's own calendar in step with the app's. */
export class DeviceCopies {
  private readonly inTurn = takeTurns();

  constructor(
    private readonly calendar: DeviceCalendar,
    private readonly records: Records,
  ) {}

  add(eventId: string): Promise<void> {
    return this.inTurn(() => this.write(eventId));
  }

  remove(eventId: string): Promise<void> {
    return this.inTurn(async () => {
      const link = this.records.deviceEvents.get(eventId);
      if (!link) return;
      await this.calendar.remove(link.deviceEventId);
      this.unlink(eventId);
    });
  }

  /** Rewrites the copies whose event has changed. What fails is tried again after the next sync. */
  followEdits(): void {
    const { deviceEvents } = this.records;
    for (const eventId of deviceEvents.store.getState().keys()) {
      this.inTurn(async () => {
        if (deviceEvents.get(eventId)) await this.write(eventId);
      }).catch(noop);
    }
  }

  /** Call it only after a whole sync. Until then, a missing event may just not have arrived. */
  followDeletes(): void {
    for (const [eventId, { copied }] of this.records.deviceEvents.store.getState()) {
      if (this.copyOf(eventId)) continue;
      if (hasAgedOut(JSON.parse(copied) as EventCopy)) this.unlink(eventId);
      else this.remove(eventId).catch(noop);
    }
  }

  private async write(eventId: string): Promise<void> {
    const link = this.records.deviceEvents.get(eventId);
    const copy = this.copyOf(eventId);
    const copied = JSON.stringify(copy);
    if (!copy || copied === link?.copied) return;
    const deviceEventId = await this.calendar.save(copy, link?.deviceEventId);
    this.records.deviceEvents.write([[eventId, { deviceEventId, copied }]]);
  }

  private unlink(eventId: string): void {
    this.records.deviceEvents.write([[eventId, null]]);
  }

  private copyOf(eventId: string): EventCopy | null {
    const local = this.records.editable.event.get(eventId);
    const event = local && shownFields(local);
    return event ? pick(event, ['title', 'allDay', 'start', 'end', 'location']) : null;
  }
}

/** Such an event left the phone without being deleted, so its copy stays. */
function hasAgedOut(copy: EventCopy): boolean {
  const age = daysBetween(spanOf(copy).lastDay, localDay(new Date()));
  return age > DAYS_KEPT_ON_PHONE - ZONE_MARGIN_DAYS;
}
