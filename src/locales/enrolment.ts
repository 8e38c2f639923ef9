const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const enrolment = { id, en };
