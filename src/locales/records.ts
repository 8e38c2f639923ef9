const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const records = { id, en };
