export const HINT_EVENT = 'hint';

/** "There is something newer": it carries no data, and the app answers it by fetching. */
export interface Hint {
  /**
   * `trip`: a person's weekend list or plan. `office`: a weekend's whole plan, draft or history.
   * `receipts`: who holds a weekend's plan. `people`: the team list. `account`: `GET /me`.
   * `party`: who travels, and their shared numbers. `attention`: the office's Needs you.
   */
  topic:
    | 'trip'
    | 'office'
    | 'receipts'
    | 'attention'
    | 'people'
    | 'party'
    | 'account'
    | 'documents'
    | 'papers'
    | 'expenses'
    | 'chat';
  weekendId?: string;
  /** Whose data it is: the account itself, or a driver whom it represents. */
  personId?: string;
}
