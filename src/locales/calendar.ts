const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const calendar = { id, en };
