import { createDocument, createProfile } from '../../fixtures/profile';
import { createPage } from '../responses';

const PART_COUNT = 6;

/** Sets the meter from the state, so that a screen can follow it from one step to the next. */
function updateMeter({ account, profile, documents }) {
  const isPresentByPart = {
    occupation: profile.occupation !== null,
    income: profile.netIncomeMonthly !== null,
    household: profile.householdAdults !== null,
    move_in_date: profile.moveInDate !== null,
    id_document: documents.some(({ kind }) => kind === 'id'),
    income_document: documents.some(({ kind }) => kind === 'income'),
  };
  const missingParts = Object.keys(isPresentByPart).filter((part) => !isPresentByPart[part]);
  return Object.assign(profile, {
    missingParts,
    completeness: Math.round(100 * (1 - missingParts.length / PART_COUNT)),
    canApply: missingParts.length === 0 && account.displayName !== null,
  });
}

export const profileResource = {
  createState: () => ({
    profile: createProfile(),
    documents: [
      createDocument({ id: '1', kind: 'id', mime: 'image/jpeg', sizeBytes: 1_200_000 }),
      createDocument({ id: '2', kind: 'income' }),
    ],
  }),
  handlers: {
    getProfile: ({ state }) => state.profile,
    updateProfile: ({ body, state }) => {
      Object.assign(state.profile, body);
      return updateMeter(state);
    },
    listDocuments: ({ state }) => createPage(state.documents),
    createDocument: ({ body, state }) => {
      const id = String(Number(state.documents.at(-1)?.id ?? 0) + 1);
      state.documents.push(createDocument({ id, kind: body.kind }));
      updateMeter(state);
      return state.documents.at(-1);
    },
    deleteDocument: ({ params, state }) => {
      state.documents = state.documents.filter(({ id }) => id !== params.document_id);
      updateMeter(state);
    },
  },
};
