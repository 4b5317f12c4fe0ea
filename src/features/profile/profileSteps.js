/** Where the user fills in the name and each of the server's `missingParts`. */
export const PROFILE_STEPS = {
  name: { section: 'name' },
  occupation: { section: 'work' },
  income: { section: 'work' },
  household: { section: 'household' },
  move_in_date: { section: 'household' },
  id_document: { documentKind: 'id' },
  income_document: { documentKind: 'income' },
};

export const SECTION_ROUTES = {
  name: 'ProfileWork',
  work: 'ProfileWork',
  household: 'ProfileHousehold',
};

/** Returns the keys of `PROFILE_STEPS` that neither the server nor a queued edit holds. */
export function getMissingSteps({ profile, account, edits }) {
  const steps = [...(account.displayName ? [] : ['name']), ...profile.missingParts];
  return steps.filter(
    (step) => !edits.some(({ section }) => section === PROFILE_STEPS[step].section),
  );
}

/** Returns the `StepMark` status of the form at `route`. */
export function getFormStatus(route, { missingSteps, edits }) {
  const formEdits = edits.filter(({ section }) => SECTION_ROUTES[section] === route);
  if (formEdits.some((edit) => edit.refusal)) return 'refused';
  if (formEdits.length > 0) return 'pending';
  const routes = missingSteps.map((step) => SECTION_ROUTES[PROFILE_STEPS[step].section]);
  return routes.includes(route) ? 'missing' : 'done';
}
