export const en = {
  turnOn: 'Turn on',
} as const;
