const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const clubs = { id, en };
