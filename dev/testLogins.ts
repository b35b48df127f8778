export interface TestLogin {
  id: string;
  email: string;
  description: string;
}

export const TEST_LOGINS = {
  new: { id: 'login-new', email: 'new@example.com', description: 'New account' },
  solo: { id: 'login-solo', email: 'solo@example.com', description: 'Solo owner, no jobs' },
  wedding: {
    id: 'login-wedding',
    email: 'wedding@example.com',
    description: 'Wedding in progress',
  },
  crew: { id: 'login-crew', email: 'crew@example.com', description: 'Crew member' },
} satisfies Record<string, TestLogin>;

export function findTestLogin(name: string): TestLogin | undefined {
  return new Map(Object.entries(TEST_LOGINS)).get(name);
}
