const id = {
  errors: {},
};

const en: typeof id = {
  errors: {},
};

export const announcements = { id, en };
