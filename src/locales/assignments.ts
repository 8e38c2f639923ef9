const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const assignments = { id, en };
