import type { Plan } from '@crew-travel/contract/plan/plan';
import { operationsBetween } from '@crew-travel/contract/plan/planOperations';
import { useState } from 'react';
import { usePlanWriter } from '@/hooks/api/usePlan';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { askToConfirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';
import type { OfficeView } from '@/lib/office/officeView';

/** Placing people on a board: whoever was tapped or is being dragged is in hand until they are put somewhere. */
export interface Hand<Who, Panel = unknown> {
  office: OfficeView;
  search: string;
  /** The drawer that is open over the board. */
  panel: Panel | null;
  held: Who | null;
  dragging: boolean;
  busy: boolean;
  setSearch(search: string): void;
  open(panel: Panel | null): void;
  hold: (who: Who | null) => void;
  drag: (who: Who | null) => void;
  /** Saves the difference from `from`, asking first about any concern. */
  save: (summary: string, next: Plan, from?: Plan) => Promise<boolean>;
}

export function useHand<Who, Panel>(
  office: OfficeView,
  isStillThere: (who: Who) => boolean,
  concernsAbout: (before: Plan, after: Plan) => string[],
): Hand<Who, Panel> & { putDown: (summary: string, next: Plan) => Promise<boolean> } {
  const { plan } = office;
  const [search, setSearch] = useState('');
  const [panel, open] = useState<Panel | null>(null);
  const { submit, busy } = usePlanWriter(plan.weekend.id);
  const [hand, setHand] = useState<{ who: Who; dragging: boolean } | null>(null);
  useHotkeys({ Escape: () => setHand(null) });

  const save: Hand<Who>['save'] = async (summary, next, from = plan) => {
    if (busy) {
      showToast('The last edit is still being saved. Try again in a moment.');
      return false;
    }
    const concerns = concernsAbout(from, next);
    const question = { title: 'Go ahead anyway?', message: concerns.join('\n'), confirmLabel: 'Go ahead' };
    if (concerns.length > 0 && !(await askToConfirm(question))) return false;
    return submit({ summary, operations: operationsBetween(from, next) });
  };

  return {
    // Someone whom another coordinator has moved in the meantime is no longer in hand.
    held: hand && isStillThere(hand.who) ? hand.who : null,
    dragging: hand?.dragging ?? false,
    office,
    search,
    panel,
    busy,
    setSearch,
    open,
    save,
    hold(who) {
      setHand(who ? { who, dragging: false } : null);
      // The search that found them would hide the places that they can go to.
      if (who) setSearch('');
    },
    drag: (who) => setHand(who ? { who, dragging: true } : null),
    async putDown(summary, next) {
      const saved = await save(summary, next);
      if (saved) setHand((now) => (now === hand ? null : now));
      return saved;
    },
  };
}
