export default {
  steps: {
    start: '已开始时间块',
    stop: '已停止时间块',
    backfill: '已补记空白',
    extend: '已延长时间块',
    split: '已拆分时间块',
    insert: '已插入时间块',
    delete: '已删除时间块',
    merge: '已合并时间块',
    boundary: '已移动分界',
    edit: '已保存时间块',
  },
  history: {
    undo: '撤销',
    redo: '重做',
    undone: '撤销了：{{step}}',
    redone: '重做了：{{step}}',
    errors: {
      changedSince: '这一步涉及的内容后来被修改过，所以保持原样。',
      deletedSince: '这一步需要的内容后来被删除了，所以保持原样。',
    },
  },
};
