export const en = {
  errors: {
    notFound: '“{{name}}” is no longer there.',
    accessDenied: 'This app isn’t allowed to use “{{name}}”.',
    diskFull: 'There isn’t enough space for “{{name}}”. Free some space and try again.',
    alreadyExists: 'Something named “{{name}}” is already there.',
    notEmpty: 'The folder “{{name}}” still has items in it.',
    crossVolume: '“{{name}}” couldn’t be moved to the other storage.',
    unknown: '“{{name}}” couldn’t be read or written. Try again.',
    diskFullUnnamed: 'There isn’t enough space. Free some space and try again.',
    unnamed: 'The file couldn’t be read or written. Try again.',
  },
  conflict: {
    title: 'This name is taken',
    message: {
      file: 'A file named “{{name}}” is already there.',
      directory: 'A folder named “{{name}}” is already there. Merging keeps what’s in it.',
      mismatch: 'A different kind of item named “{{name}}” is already there.',
    },
    existing: 'Existing',
    incoming: 'New',
    applyToAll: 'Apply to all',
    overwrite: 'Overwrite',
    merge: 'Merge',
    keepBoth: 'Keep both',
    skip: 'Skip',
  },
} as const;
