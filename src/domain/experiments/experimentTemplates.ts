import type { Experiment } from './experiment';

export interface ExperimentTemplate {
  /** Stored as `Experiment.template`, so a record stays readable without this list. */
  question: string;
  metric: Experiment['metric'];
  guidance: string;
}

/** No template may suggest starting, stopping or changing a treatment. */
export const EXPERIMENT_TEMPLATES: readonly ExperimentTemplate[] = [
  {
    question: 'Does a screen-free last hour change sleep?',
    metric: 'sleep',
    guidance:
      'Keep your usual evenings for the baseline. In the trial, put screens away an hour before bed. Rate your sleep each morning.',
  },
  {
    question: 'Does time outdoors change mood?',
    metric: 'mood',
    guidance:
      'Keep your usual days for the baseline. In the trial, spend some time outdoors each day. Rate your mood at about the same time daily.',
  },
  {
    question: 'Does a regular waking time change energy?',
    metric: 'energy',
    guidance:
      'Keep your usual mornings for the baseline. In the trial, get up at the same time each day. Rate your energy at about the same time daily.',
  },
  {
    question: 'Does bedtime magnesium change sleep?',
    metric: 'sleep',
    guidance:
      'This only records a plan you have already agreed with a clinician or pharmacist. Set the dates to match that plan, and rate your sleep each morning.',
  },
  {
    question: 'Does my rating of a product change over time?',
    metric: 'benefit',
    guidance:
      'This compares two stretches of time with a product you already use. All it asks for is a product check-in each day.',
  },
];

export function findExperimentTemplate(question: string): ExperimentTemplate | undefined {
  return EXPERIMENT_TEMPLATES.find(template => template.question === question);
}
