export default {
  period: {
    level: 'Length of the period',
    levels: { day: 'Day', week: 'Week', month: 'Month', quarter: 'Quarter', year: 'Year' },
    previous: 'Previous period',
    next: 'Next period',
    titles: {
      day: '{{weekday}} {{year}}',
      week: '{{first}} – {{last}} {{year}}',
      month: '{{month}}',
      quarter: 'Q{{quarter}} {{year}}',
      year: '{{year}}',
    },
  },
};
