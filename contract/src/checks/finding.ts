/** Something that the plan check thinks is wrong. */
export interface Finding {
  /** Stays the same while the fault does, so that a dismissal holds. It holds no names. */
  key: string;
  kind: string;
  message: string;
  userIds: string[];
  /** The item to open for the fix comes first. */
  itemIds: string[];
  roomIds: string[];
  /** The instant or date at which it bites, for ordering. */
  at: string;
}
