import type { Medication } from '../medications/medication';
import { addLocalDays, type LocalDate } from '../time/localDate';

export interface DateSpan {
  startDate: LocalDate;
  /** Null while the span has no end. */
  endDate: LocalDate | null;
}

/** Joins consecutive regimens, so a dose change continues a course and a break ends it. */
export function listMedicationCourses(medication: Medication): DateSpan[] {
  const courses: DateSpan[] = [];
  for (const { startDate, endDate } of medication.regimens) {
    const lastCourse = courses[courses.length - 1];
    if (lastCourse?.endDate === addLocalDays(startDate, -1)) {
      lastCourse.endDate = endDate;
    } else {
      courses.push({ startDate, endDate });
    }
  }
  return courses;
}
