export const DISCLAIMER_TEXT =
  'Perennial records your own observations. It does not diagnose, detect emergencies, or advise starting, stopping or changing treatment. Decisions about your health belong with a qualified clinician. If you need urgent help, contact your local emergency services.';
