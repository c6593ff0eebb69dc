export const SAMPLE_PASSWORD = 'everyroll-dev';

function defineAccount(firstName: string, lastName: string) {
  return {
    displayName: `${firstName} ${lastName}`,
    email: `${firstName.toLowerCase()}@example.com`,
    password: SAMPLE_PASSWORD,
  };
}

/** Maya is a member of every sample event, and Noah of none. */
export const SAMPLE_ACCOUNTS = {
  Maya: defineAccount('Maya', 'Rossi'),
  Theo: defineAccount('Theo', 'Okafor'),
  Priya: defineAccount('Priya', 'Nair'),
  Jonas: defineAccount('Jonas', 'Berg'),
  Aiko: defineAccount('Aiko', 'Tanaka'),
  Noah: defineAccount('Noah', 'Silva'),
};

export type SampleName = keyof typeof SAMPLE_ACCOUNTS;

export const SAMPLE_NAMES = Object.keys(SAMPLE_ACCOUNTS) as SampleName[];
