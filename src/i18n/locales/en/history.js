export default {
  steps: {
    start: 'Block started',
    stop: 'Block stopped',
    backfill: 'Gap filled',
    extend: 'Block extended',
    split: 'Block split',
    insert: 'Block inserted',
    delete: 'Block deleted',
    merge: 'Blocks merged',
    boundary: 'Boundary moved',
    edit: 'Block saved',
  },
  history: {
    undo: 'Undo',
    redo: 'Redo',
    undone: 'Undone: {{step}}',
    redone: 'Redone: {{step}}',
    errors: {
      changedSince: 'That step was left as it is, because what it touched has been changed since.',
      deletedSince: 'That step was left as it is, because something it needs has been deleted since.',
    },
  },
};
