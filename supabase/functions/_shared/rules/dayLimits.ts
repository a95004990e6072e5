import { addHours } from 'date-fns/addHours';

const EXPIRY_WARNING_DAYS = 10;
const ASSESSMENT_DAYS = 14;
const ACTIVITY_REST_DAYS = 30;
const REASSESSMENT_DAYS = 60;

// A day is 24 hours, not a calendar day, so that the server and a phone in any time zone agree.
function daysAfter(moment: string, days: number): Date {
  return addHours(moment, 24 * days);
}

export function assessmentDeadline(startedAt: string): Date {
  return daysAfter(startedAt, ASSESSMENT_DAYS);
}

export function isAssessmentExpired(startedAt: string, now: Date): boolean {
  return now >= assessmentDeadline(startedAt);
}

export function shouldWarnOfExpiry(startedAt: string, now: Date): boolean {
  return now >= daysAfter(startedAt, EXPIRY_WARNING_DAYS) && !isAssessmentExpired(startedAt, now);
}

export function reassessmentDate(completedAt: string): Date {
  return daysAfter(completedAt, REASSESSMENT_DAYS);
}

export function isReassessmentDue(completedAt: string, now: Date): boolean {
  return now >= reassessmentDate(completedAt);
}

/** When an activity that was done or skipped may be recommended again. */
export function activityReturnDate(completedAt: string): Date {
  return daysAfter(completedAt, ACTIVITY_REST_DAYS);
}
