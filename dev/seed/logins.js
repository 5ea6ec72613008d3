const DOMAIN = 'northsideheating.example';

/** The seeded business's members. Every test login uses TEST_PASSWORD. */
export const CREW = {
  owner: { name: 'Alex Morgan', email: `alex@${DOMAIN}`, role: 'owner' },
  admin: { name: 'Rosa Delgado', email: `rosa@${DOMAIN}`, role: 'admin' },
  technician: {
    name: 'Sam Okafor',
    email: `sam@${DOMAIN}`,
    role: 'technician',
  },
  secondTechnician: {
    name: 'Jo Lindgren',
    email: `jo@${DOMAIN}`,
    role: 'technician',
  },
  thirdTechnician: {
    name: 'Luis Ferreira',
    email: `luis@${DOMAIN}`,
    role: 'technician',
  },
};

export const EMPTY_BUSINESS_OWNER = {
  name: 'Kit Barlow',
  email: 'kit@barlowlocks.example',
  role: 'owner of an empty business',
};

export const UNAFFILIATED_LOGIN = {
  email: 'pat@nobusiness.example',
  role: 'no business',
};

export const ALL_LOGINS = [
  ...Object.values(CREW),
  EMPTY_BUSINESS_OWNER,
  UNAFFILIATED_LOGIN,
];
