const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const agenda = { id, en };
