export default {
  period: {
    level: '周期长度',
    levels: { day: '日', week: '周', month: '月', quarter: '季度', year: '年' },
    previous: '上一周期',
    next: '下一周期',
    titles: {
      day: '{{year}}{{weekday}}',
      week: '{{first}} – {{last}}（{{year}}）',
      month: '{{month}}',
      quarter: '{{year}}第{{quarter}}季度',
      year: '{{year}}',
    },
  },
};
