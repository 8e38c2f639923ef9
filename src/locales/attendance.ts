const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const attendance = { id, en };
