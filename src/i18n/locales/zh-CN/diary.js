export default {
  export: { progress: '已完成 {{percent}}%', cancelled: '已取消，没有留下文件。' },
};
