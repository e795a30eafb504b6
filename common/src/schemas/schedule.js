import { z } from 'zod';
import { createSchedule, MAX_INTERVALS_PER_DAY } from '../schedule.js';

const INVALID_TIME = {
  en: 'Write a time as HH:MM, like 08:30.',
  fr: 'Écrivez l’heure au format HH:MM, comme 08:30.',
};

const createTimeSchema = (latest) =>
  z
    .string()
    .trim()
    .overwrite((time) => time.replace(/^\d:/, '0$&'))
    .refine((time) => /^\d\d:[0-5]\d$/.test(time) && time <= latest, { params: INVALID_TIME });

const interval = z.tuple([createTimeSchema('23:59'), createTimeSchema('24:00')]);

/** An omitted day is closed. Unknown keys are rejected, so that a misspelt day is not closed too. */
export const scheduleSchema = z.strictObject(
  createSchedule(() => z.array(interval).max(MAX_INTERVALS_PER_DAY).default([])),
);
