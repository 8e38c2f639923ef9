const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const documents = { id, en };
