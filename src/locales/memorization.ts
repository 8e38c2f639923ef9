const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const memorization = { id, en };
