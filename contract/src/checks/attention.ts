import { z } from 'zod';
import { idSchema, instantSchema } from '../common/schemas';

/** Most urgent first. `now`: someone is about to be stranded. `waiting`: someone waits for a decision. */
export const URGENCIES = ['now', 'soon', 'later', 'waiting'] as const;

/** A row of `GET /office/attention`. */
export const attentionLineSchema = z.object({
  kind: z.string(),
  /** Null for what concerns the whole team. */
  weekendId: idSchema.nullable(),
  message: z.string(),
  urgency: z.enum(URGENCIES),
  /** When it bites, or since when it has waited. Orders the lines of one urgency. */
  at: instantSchema,
  /** A word or two for the fix, and the path of the app's screen for it. */
  action: z.string(),
  path: z.string(),
});
export type AttentionLine = z.infer<typeof attentionLineSchema>;

/** A row of `GET /office/readiness`, for each weekend that is not over. */
export const weekendReadinessSchema = z.object({
  weekendId: idSchema,
  items: z.number(),
  party: z.number(),
  withBed: z.number(),
  /** Those who have said "Got it" to their latest plan. */
  confirmed: z.number(),
  /** Findings that are neither dismissed nor past, and how many of them break a journey. */
  problems: z.number(),
  broken: z.number(),
});
export type WeekendReadiness = z.infer<typeof weekendReadinessSchema>;
