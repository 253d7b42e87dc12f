import { createUserAccount } from './userAccounts';

const mockAuth = {
  createUser: async () => ({ uid: 'user-1' }),
  setCustomUserClaims: async () => {},
  deleteUser: jest.fn(),
};

// The emulators cannot be made to refuse a write of the Admin SDK.
jest.mock('../common/database', () => ({
  getAdminAuth: () => mockAuth,
  getDatabase: () => ({
    collection: () => ({ doc: () => ({}) }),
    batch: () => ({ create: () => {}, commit: () => Promise.reject(new Error('unavailable')) }),
  }),
}));

describe('createUserAccount', () => {
  it('deletes the account when its user document cannot be written', async () => {
    const newUser = {
      companyId: 'company-1',
      email: 'ben@example.com',
      displayName: 'Ben',
      role: 'technician',
    } as const;

    await expect(createUserAccount(newUser, () => {})).rejects.toThrow('unavailable');
    expect(mockAuth.deleteUser).toHaveBeenCalledWith('user-1');
  });
});
