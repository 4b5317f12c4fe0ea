import { createAccount, SESSION_TOKEN, SIGN_IN_CODE } from '../../fixtures/account';
import { Refusal } from '../responses';

export const accountResource = {
  createState: () => ({ account: createAccount() }),
  handlers: {
    getHealth: () => {},
    requestSignInCode: () => {},
    verifySignInCode: ({ body, state }) => {
      if (body.code !== SIGN_IN_CODE) throw new Refusal(400, 'invalid_code');
      return { token: SESSION_TOKEN, user: state.account };
    },
    signOut: () => {},
    getAccount: ({ state }) => state.account,
    updateAccount: ({ body, state }) => Object.assign(state.account, body),
    deleteAccount: () => {},
  },
};
