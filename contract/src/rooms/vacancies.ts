import type { PlanRoom } from '../plan/plan';
import {
  commonNights,
  holdsNight,
  nightCount,
  nightsIn,
  overlaps,
  runsOf,
  type Nights,
} from '../plan/roomNights';

/** A run of nights for which a room is held and nobody is in it. */
export interface Vacancy extends Nights {
  room: PlanRoom;
}

export interface VacancyWish {
  minBeds?: number;
  maxBeds?: number;
  /** The larger room where others may join; otherwise the smaller. */
  roomy?: boolean;
  hotelId?: string | undefined;
}

function isBetter(score: number[], best: number[]): boolean {
  const differing = score.findIndex((value, index) => value !== best[index]);
  return differing >= 0 && (score[differing] ?? 0) > (best[differing] ?? 0);
}

/** Vacancies that are alike share one queue, so finding one does not get slower as the hotel gets bigger. */
export class Vacancies {
  private readonly queues = new Map<string, { alike: Vacancy[]; next: number }>();

  /** Call for each room at first, and again whenever it gains a guest. */
  list(room: PlanRoom): void {
    const empty = nightsIn(room).filter((night) => !room.occupants.some((own) => holdsNight(own, night)));
    for (const nights of runsOf(empty)) {
      const key = [room.hotelId, room.beds, nights.checkIn, nights.checkOut].join(' ');
      const queue = this.queues.get(key) ?? { alike: [], next: 0 };
      queue.alike.push({ ...nights, room });
      this.queues.set(key, queue);
    }
  }

  /** The vacancy with the most of these nights, and among those the one that suits best. */
  best(
    nights: Nights,
    { minBeds = 1, maxBeds = Infinity, roomy, hotelId }: VacancyWish = {},
  ): Vacancy | undefined {
    let best: { vacancy: Vacancy; score: number[] } | undefined;
    for (const vacancy of this.firstOfEachKind()) {
      const { beds } = vacancy.room;
      if (beds < minBeds || beds > maxBeds || !overlaps(vacancy, nights)) continue;
      const atHotel = Number(vacancy.room.hotelId === hotelId);
      const score = [
        nightCount(commonNights(vacancy, nights)),
        atHotel,
        roomy ? beds : -beds,
        -nightCount(vacancy),
      ];
      if (!best || isBetter(score, best.score)) best = { vacancy, score };
    }
    return best?.vacancy;
  }

  private firstOfEachKind(): Vacancy[] {
    const firsts: Vacancy[] = [];
    for (const [key, queue] of this.queues) {
      const isTaken = (vacancy?: Vacancy) => vacancy?.room.occupants.some((own) => overlaps(own, vacancy));
      while (isTaken(queue.alike[queue.next])) queue.next++;
      const first = queue.alike[queue.next];
      if (first) firsts.push(first);
      else this.queues.delete(key);
    }
    return firsts;
  }
}
