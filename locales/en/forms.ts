export const forms = {
  discard: { title: 'Discard your changes?', message: 'What you entered here hasn’t been saved.', confirm: 'Discard' },
};
