export interface TestLogin {
  id: string;
  email: string;
  displayName: string;
  description: string;
}

export const TEST_LOGINS = {
  new: {
    id: 'login-new',
    email: 'new@example.com',
    displayName: 'Alex Morgan',
    description: 'New account',
  },
  solo: {
    id: 'login-solo',
    email: 'solo@example.com',
    displayName: 'Sam Whitlock',
    description: 'Solo owner, no jobs',
  },
  wedding: {
    id: 'login-wedding',
    email: 'wedding@example.com',
    displayName: 'Maya Lindqvist',
    description: 'Wedding in progress',
  },
  crew: {
    id: 'login-crew',
    email: 'crew@example.com',
    displayName: 'Jonah Reyes',
    description: 'Crew member',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginName = keyof typeof TEST_LOGINS;

export function findTestLogin(name: string): TestLogin | undefined {
  return Object.hasOwn(TEST_LOGINS, name) ? TEST_LOGINS[name as TestLoginName] : undefined;
}
