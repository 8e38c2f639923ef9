const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const school = { id, en };
