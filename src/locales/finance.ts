const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const finance = { id, en };
