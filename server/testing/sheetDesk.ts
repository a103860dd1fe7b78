import type { ImportChoices, ImportPreview } from '@crew-travel/contract/imports/sheets';
import type { Person } from '@crew-travel/contract/people/people';
import type { Plan, PlanItem } from '@crew-travel/contract/plan/plan';
import type { Operation } from '@crew-travel/contract/plan/planChanges';
import { applyOperations, planOf } from '@crew-travel/contract/plan/planOperations';
import type { Prints } from '../src/imports/importer/merge';
import importPlan from '../src/imports/importPlan.task';

const WEEKEND = {
  id: 'w',
  name: 'British round',
  timezone: 'Europe/London',
  startDate: '2027-07-02',
  endDate: '2027-07-04',
};

const GROUPS = {
  Mechanics: ['Ilka Varga', 'Imre Varga', 'Tom Berg'],
  Engineers: ['Zoë Ferrán', 'Jörg Müller'],
  Drivers: ['Noor Haddad'],
};

/** A weekend in memory that takes sheets as the server does. Each person's id is their first name. */
export class SheetDesk {
  plan: Plan = planOf(WEEKEND, () => []);
  team = Object.entries(GROUPS).flatMap(([group, names]) =>
    names.map((displayName) => {
      const [id] = displayName.split(' ');
      return { id, displayName, email: `${id}@team.example`, groups: [group], state: 'active' } as Person;
    }),
  );
  private memory = new Map<string, Prints>();
  private habits = new Map<string, string>();

  /** Applies the sheet unless a question is open. */
  async send(
    sheet: string[] | Buffer,
    choices: ImportChoices = {},
  ): Promise<ImportPreview & { operations: Operation[] }> {
    const { plan, team, memory, habits } = this;
    const upload = {
      bytes: Array.isArray(sheet) ? Buffer.from(sheet.join('\n')) : sheet,
      choices,
      apply: true,
    };
    const proposal = await importPlan(upload, { plan, live: plan, team, memory, habits }, async () => []);
    const { preview, operations = [], news = '[]', newHabits = [] } = proposal;
    if (preview.questions.some(({ answer }) => answer === null)) return { ...preview, operations: [] };
    this.plan = applyOperations(plan, operations).plan;
    this.habits = new Map([...habits, ...newHabits]);
    for (const [key, prints] of JSON.parse(news) as [string, Prints | null][]) {
      if (prints) memory.set(key, prints);
      else memory.delete(key);
    }
    return { ...preview, applied: true, operations };
  }

  edit(name: string, change: Partial<PlanItem>): void {
    const items = this.plan.items.map((item) =>
      [item.title, item.flightIata].includes(name) ? { ...item, ...change } : item,
    );
    this.plan = { ...this.plan, items };
  }

  items(): string[] {
    const line = ({ start, flightIata, title, assigneeIds, tickets, note }: PlanItem): string => {
      const people = assigneeIds.map((id) => {
        const { seat, bookingRef } = tickets.find(({ userId }) => userId === id) ?? {};
        return [id, seat, bookingRef].filter(Boolean).join(':');
      });
      return [start.wall.slice(5), flightIata ?? title, ...people, note].filter(Boolean).join(' ');
    };
    return this.plan.items.map(line).sort();
  }

  rooms(): string[] {
    const { rooms, hotels } = this.plan;
    return rooms
      .map(({ hotelId, roomType, occupants }) => {
        const guests = occupants.map(
          ({ userId, checkIn, checkOut }) => `${userId} ${checkIn.slice(8)}-${checkOut.slice(8)}`,
        );
        return [hotels.find(({ id }) => id === hotelId)?.name, roomType, ...guests]
          .filter(Boolean)
          .join(', ');
      })
      .sort();
  }
}
