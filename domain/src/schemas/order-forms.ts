// The app's order forms: the routes' bodies as they are typed, before a version is added.
import { z } from 'zod';

import { calendarDate } from './common.ts';
import { assignBody, dispatchBody, instructionBody } from './orders.ts';

/** An empty date field holds null. */
const chosenDate = z.string().nullable().pipe(z.string('Choose a date').pipe(calendarDate));

export const confirmationForm = z.object({ promisedDate: chosenDate });

export const assignmentForm = assignBody.pick({ instruction: true, documentIds: true }).extend({
  unitId: z.string().min(1, 'Choose a unit'),
  productionDue: chosenDate,
});

/** An order with no unit has no production date to change. */
export const promiseOnlyForm = confirmationForm.extend({ productionDue: z.string().nullable() });
export const datesForm = confirmationForm.extend({ productionDue: chosenDate });

export const instructionForm = instructionBody.omit({ updatedAt: true });
export const dispatchForm = dispatchBody.omit({ updatedAt: true });
