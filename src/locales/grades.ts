const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const grades = { id, en };
