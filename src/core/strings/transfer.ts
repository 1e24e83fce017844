export const transfer = { title: 'Move to a new phone' };
